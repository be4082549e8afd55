import { loadMoonshineModel } from '../adapters/speech/moonshineModel.ts';
import type { WavClip } from '../adapters/speech/parseWav.ts';
import { transcribeClip } from '../adapters/speech/transcribeClip.ts';
import { serveRequests } from './serveRequests.ts';

const model = await loadMoonshineModel();

serveRequests((clip: WavClip) => transcribeClip(model, clip));
