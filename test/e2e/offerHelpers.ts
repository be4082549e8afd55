export * from './support/offers.ts';
