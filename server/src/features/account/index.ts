// PLACEHOLDER [pro]
import type { Feature } from '../feature.ts';

export const accountFeature: Feature = {};
