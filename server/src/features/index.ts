import type { Feature } from '../dependencies.ts';
import { accountFeature } from './account/index.ts';
import { assetsFeature } from './assets/index.ts';
import { assistantFeature } from './assistant/index.ts';
import { authFeature } from './auth/index.ts';
import { bookingFeature } from './booking/index.ts';
import { calendarSyncFeature } from './calendarSync/index.ts';
import { changesFeature } from './changes/index.ts';
import { cleanupFeature } from './cleanup/index.ts';
import { deviceCalendarsFeature } from './deviceCalendars/index.ts';
import { editsFeature } from './edits/index.ts';
import { healthFeature } from './health/index.ts';
import { importsFeature } from './imports/index.ts';
import { legalFeature } from './legal/index.ts';
import { planningFeature } from './planning/index.ts';
import { proFeature } from './pro/index.ts';
import { repeatsFeature } from './repeats/index.ts';
import { speechFeature } from './speech/index.ts';

export const FEATURES: readonly Feature[] = [
  healthFeature,
  assetsFeature,
  legalFeature,
  authFeature,
  changesFeature,
  editsFeature,
  repeatsFeature,
  planningFeature,
  calendarSyncFeature,
  deviceCalendarsFeature,
  proFeature,
  accountFeature,
  assistantFeature,
  speechFeature,
  bookingFeature,
  importsFeature,
  cleanupFeature,
];
