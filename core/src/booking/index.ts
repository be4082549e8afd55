export * from './bookingLinks.ts';
export * from './bookingSlots.ts';
