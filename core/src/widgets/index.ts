// PLACEHOLDER [glance]
export {};
