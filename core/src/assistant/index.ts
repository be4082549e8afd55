// PLACEHOLDER [language]
export {};
