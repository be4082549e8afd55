// PLACEHOLDER [voice]
import type { Feature } from '../feature.ts';

export const speechFeature: Feature = {};
