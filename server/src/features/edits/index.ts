import type { Feature } from '../feature.ts';

export const editsFeature: Feature = {};
