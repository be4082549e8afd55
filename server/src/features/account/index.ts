import type { Feature } from '../feature.ts';
import { createAccountRouter } from './routes.ts';

export const accountFeature: Feature = { createPrivateRouter: createAccountRouter };
