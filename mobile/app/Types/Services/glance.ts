// PLACEHOLDER [glance]
export type Glance = object;
