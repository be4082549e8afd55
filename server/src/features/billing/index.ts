// PLACEHOLDER [pro]
import type { Feature } from '../feature.ts';

export const billingFeature: Feature = {};
