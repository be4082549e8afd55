import { once } from 'node:events';

import type { DocumentRequest } from '../adapters/documents/process/messages.ts';
import { serveDocumentRequest } from '../adapters/documents/process/serveDocumentRequest.ts';
import { startWatchdog } from '../adapters/documents/process/startWatchdog.ts';

// This entry runs as a child process of runDocumentProcess, which ends it after one request.
const maxMemoryMb = Number(process.argv[2]);
const parentPid = Number(process.argv[3]);
const [event] = await Promise.all([
  once(process, 'message'),
  startWatchdog(maxMemoryMb, parentPid),
]);

for await (const reply of serveDocumentRequest(event[0] as DocumentRequest)) {
  // The next page can block the event loop, so each reply is flushed first.
  await new Promise((resolve) => process.send?.(reply, resolve));
}
