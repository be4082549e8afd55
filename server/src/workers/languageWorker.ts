import { interpretReply } from '../language/interpretReply.ts';
import { interpretRequest } from '../language/interpretRequest.ts';
import type { LanguageJob } from '../language/requestInterpreter.ts';
import { serveRequests } from './serveRequests.ts';

serveRequests(({ kind, text, userTime }: LanguageJob) =>
  kind === 'request' ? interpretRequest(text, userTime) : interpretReply(text, userTime),
);
