import { type RequestHandler, Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { receiveAudio, transcribeUpload } from './transcribeUpload.ts';

/** The app sends one request for each second of speech. */
const TRANSCRIPT_RATE_LIMIT = { name: 'live transcript', maxRequests: 300, windowMin: 10 };

export function createSpeechRouter(dependencies: Dependencies): Router {
  const countRequest = createRateLimiter(dependencies, TRANSCRIPT_RATE_LIMIT);
  const limitRate: RequestHandler = async (request, _response, next) => {
    await countRequest(getUserId(request));
    next();
  };
  const sendTranscript: RequestHandler = async (request, response) => {
    const transcript = await transcribeUpload(dependencies, request, { isPartial: true });
    response.json({ transcript });
  };
  return Router().post('/v1/assistant/transcripts', limitRate, receiveAudio, sendTranscript);
}
