import type { Feature } from '../feature.ts';
import { createDeviceRouter } from './routes.ts';

export const deviceCalendarsFeature: Feature = { createPrivateRouter: createDeviceRouter };
