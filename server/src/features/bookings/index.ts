// PLACEHOLDER [booking]
import type { Feature } from '../feature.ts';

export const bookingsFeature: Feature = {};
