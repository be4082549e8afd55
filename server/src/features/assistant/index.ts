// PLACEHOLDER [language]
import type { Feature } from '../feature.ts';

export const assistantFeature: Feature = {};
