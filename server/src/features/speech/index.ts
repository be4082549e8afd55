import type { Feature } from '../../dependencies.ts';
import { createSpeechRouter } from './routes.ts';

export { hasAudio, receiveAudio, transcribeUpload } from './transcribeUpload.ts';

export const speechFeature: Feature = { createPrivateRouter: createSpeechRouter };
