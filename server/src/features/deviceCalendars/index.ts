// PLACEHOLDER [accounts]
import type { Feature } from '../feature.ts';

export const deviceCalendarsFeature: Feature = {};
