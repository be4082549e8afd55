// PLACEHOLDER [pro]
export type Billing = object;
