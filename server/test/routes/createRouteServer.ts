import { DomainError } from '@daylark/core';

import { interpretReply } from '../../src/language/interpretReply.ts';
import { interpretRequest } from '../../src/language/interpretRequest.ts';
import { createTestServer } from '../createTestServer.ts';

/** Starts no worker thread or document process, since each takes seconds to load. */
export function createRouteServer(overrides = {}) {
  return createTestServer({
    overrides: {
      requestInterpreter: {
        interpretRequest: async (text, userTime) => interpretRequest(text, userTime),
        interpretReply: async (text, userTime) => interpretReply(text, userTime),
      },
      speechRecognizer: { transcribeClip: async () => 'Hello' },
      documentReader: {
        inspectFiles: async () => ({ kind: 'pdf', pageCount: 1 }),
        readPages: () => Promise.reject(new DomainError('file_corrupt', 'file: is not a PDF.')),
      },
      ...overrides,
    },
  });
}
