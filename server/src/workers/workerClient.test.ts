import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createWorkerClient } from './workerClient.ts';

const workerUrl = new URL('./test/commandWorker.ts', import.meta.url);
const OPTIONS = {
  maxPendingCount: 3,
  timeoutMs: 30_000,
  unavailableCode: 'service_unavailable',
} as const;
const UNAVAILABLE = { code: 'service_unavailable' };

function createClient() {
  const client = createWorkerClient<string, { command: string; threadId: number }>({
    ...OPTIONS,
    workerUrl,
  });
  onTestFinished(client.stop);
  return client;
}

test('queued requests get their own replies, and overload is refused before any of them', async () => {
  const { sendRequest } = createClient();
  const replies = Promise.all(['a', 'b', 'c'].map((command) => sendRequest(command)));

  await expect(Promise.race([replies, sendRequest('d')])).rejects.toMatchObject(UNAVAILABLE);
  expect((await replies).map(({ command }) => command)).toEqual(['a', 'b', 'c']);
});

test('another user’s request waits only for the running one', async () => {
  const { sendRequest } = createClient();
  const answeredCommands = [];

  await Promise.all(
    ['a1', 'a2', 'b1'].map(async (command) => {
      answeredCommands.push((await sendRequest(command, { userId: command[0] })).command);
    }),
  );

  expect(answeredCommands).toEqual(['a1', 'b1', 'a2']);
});

test('a request with a lower limit is refused while the thread is busy', async () => {
  const { sendRequest } = createClient();
  const reply = sendRequest('a');

  await expect(sendRequest('b', { maxPendingCount: 1 })).rejects.toMatchObject(UNAVAILABLE);
  await reply;
  expect(await sendRequest('b', { maxPendingCount: 1 })).toMatchObject({ command: 'b' });
});

test('a DomainError reaches the caller and keeps the thread', async () => {
  const { sendRequest } = createClient();
  const { threadId } = await sendRequest('a');

  await expect(sendRequest('refuse')).rejects.toMatchObject({
    name: 'DomainError',
    code: 'invalid_input',
    field: 'command',
  });
  expect(await sendRequest('b')).toEqual({ command: 'b', threadId });
});

test.each(['throw', 'exit'])('after "%s", a new thread serves the queue', async (command) => {
  const { sendRequest } = createClient();
  const { threadId } = await sendRequest('a');
  const [crash, reply] = [sendRequest(command), sendRequest('b')];

  await expect(crash).rejects.toMatchObject(UNAVAILABLE);
  expect((await reply).threadId).toBeGreaterThan(threadId);
});

test('a blocked thread is replaced at the timeout', async () => {
  const { sendRequest } = createClient();
  await sendRequest('a');

  vi.useFakeTimers();
  const blockedReply = sendRequest('block');
  const rejection = expect(blockedReply).rejects.toMatchObject(UNAVAILABLE);
  (await vi.advanceTimersByTimeAsync(30_000)).useRealTimers();

  await rejection;
  expect(await sendRequest('b')).toMatchObject({ command: 'b' });
});

test('a request that aborts in the queue never runs', async () => {
  const { sendRequest } = createClient();
  const controller = new AbortController();
  const [reply, abortedReply] = [
    sendRequest('a'),
    sendRequest('exit', { signal: controller.signal }),
  ];
  controller.abort();

  await expect(abortedReply).rejects.toMatchObject(UNAVAILABLE);
  expect((await sendRequest('b')).threadId).toBe((await reply).threadId);
});

test('an idle thread does not keep the process alive', async () => {
  const source = `import('${new URL('./workerClient.ts', import.meta.url).href}')
    .then(({ createWorkerClient }) => createWorkerClient({ ...${JSON.stringify(OPTIONS)}, workerUrl: new URL('${workerUrl.href}') }))
    .then((client) => client.sendRequest('done'))
    .then(({ command }) => console.log(command))`;

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', '--eval', source],
    { timeout: 50_000 },
  );

  expect(stdout).toBe('done\n');
});
