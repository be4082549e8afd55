// PLACEHOLDER [sync]
import type { Feature } from '../feature.ts';

export const calendarSyncFeature: Feature = {};
