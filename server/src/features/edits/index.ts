import type { Feature } from '../../dependencies.ts';
import { createEditRouter } from './routes.ts';

export const editsFeature: Feature = { createPrivateRouter: createEditRouter };
