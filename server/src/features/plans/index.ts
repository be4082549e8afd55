import type { Feature } from '../feature.ts';

export const plansFeature: Feature = {};
