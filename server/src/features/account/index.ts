import type { Feature } from '../../dependencies.ts';
import { createAccountRouter } from './routes.ts';

export const accountFeature: Feature = { createPrivateRouter: createAccountRouter };
