// PLACEHOLDER [glance]
export type QuickActions = object;
