import type { Feature } from '../../dependencies.ts';
import { createDeviceRouter } from './routes.ts';

export const deviceCalendarsFeature: Feature = { createPrivateRouter: createDeviceRouter };
