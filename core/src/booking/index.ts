// PLACEHOLDER [booking]
export {};
