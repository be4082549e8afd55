import { accountFeature } from './account/index.ts';
import { assetsFeature } from './assets/index.ts';
import { assistantFeature } from './assistant/index.ts';
import { authFeature } from './auth/index.ts';
import { billingFeature } from './billing/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import { calendarSyncFeature } from './calendarSync/index.ts';
import { changesFeature } from './changes/index.ts';
import { cleanupFeature } from './cleanup/index.ts';
import { deviceCalendarsFeature } from './deviceCalendars/index.ts';
import { editsFeature } from './edits/index.ts';
import type { Feature } from './feature.ts';
import { healthFeature } from './health/index.ts';
import { importsFeature } from './imports/index.ts';
import { plansFeature } from './plans/index.ts';
import { speechFeature } from './speech/index.ts';

export const FEATURES: readonly Feature[] = [
  healthFeature,
  assetsFeature,
  authFeature,
  changesFeature,
  editsFeature,
  plansFeature,
  calendarSyncFeature,
  deviceCalendarsFeature,
  billingFeature,
  accountFeature,
  assistantFeature,
  speechFeature,
  bookingsFeature,
  importsFeature,
  cleanupFeature,
];
