import { assetsFeature } from './assets/index.ts';
import { authFeature } from './auth/index.ts';
import { changesFeature } from './changes/index.ts';
import { cleanupFeature } from './cleanup/index.ts';
import { editsFeature } from './edits/index.ts';
import type { Feature } from './feature.ts';
import { healthFeature } from './health/index.ts';
import { plansFeature } from './plans/index.ts';

export const FEATURES: readonly Feature[] = [
  healthFeature,
  assetsFeature,
  authFeature,
  changesFeature,
  editsFeature,
  plansFeature,
  cleanupFeature,
];
