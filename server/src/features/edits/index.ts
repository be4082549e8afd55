import type { Feature } from '../feature.ts';
import { createEditRouter } from './routes.ts';

export const editsFeature: Feature = { createPrivateRouter: createEditRouter };
