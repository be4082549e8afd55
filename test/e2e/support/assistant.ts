import type { AssistantDraft } from '@daylark/core';
import { parseWav } from '@daylark/server/src/adapters/speech/parseWav.ts';
import type { Page } from '@playwright/test';

import { readClip } from '../../clips/index.ts';
import { getButton } from './buttons.ts';
import { expect, setMicrophoneInput, type TestAccount } from './index.ts';

export const DRAFTS_PATH = '/v1/assistant/drafts';

export function getSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Lark', exact: true });
}

/** On a busy machine, the first load can outlast the app's timeout. */
export async function loadSpeechModel(account: TestAccount) {
  const response = await account.uploadFile(
    '/v1/assistant/transcripts',
    'audio',
    readClip('second-one'),
  );
  expect(response.status).toBe(200);
}

async function waitForDraft(page: Page, sendRequest: () => Promise<void>) {
  const [response] = await Promise.all([page.waitForResponse(`**${DRAFTS_PATH}`), sendRequest()]);
  return (await response.json()) as AssistantDraft;
}

/** The fake microphone plays in real time and signals no end. */
export async function waitForPlayback(page: Page, wavFile: Buffer) {
  const { frameCount, sampleRate } = parseWav(wavFile);
  await expect(page.getByText(/^(Release to send|Tap Lark when you’re done)$/)).toBeVisible();
  await page.waitForTimeout((frameCount / sampleRate) * 1000 + 500);
}

/** Presses the button and keeps it pressed after `wavFile` has played. */
export async function holdAndSpeak(page: Page, buttonName: string, wavFile: Buffer) {
  await setMicrophoneInput(page, wavFile);
  await getButton(page, buttonName).hover();
  await page.mouse.down();
  await waitForPlayback(page, wavFile);
}

export function releaseButton(page: Page) {
  return waitForDraft(page, () => page.mouse.up());
}

export async function submitText(page: Page, text: string) {
  await getSheet(page).getByRole('textbox').fill(text);
  await getButton(page, 'Send').click();
}

export async function typeRequest(page: Page, text: string) {
  await getButton(page, 'Ask Lark').click();
  return waitForDraft(page, () => submitText(page, text));
}

export async function getDraftStatus(account: TestAccount, { id }: AssistantDraft) {
  return (await account.fetchJson<AssistantDraft>('GET', `${DRAFTS_PATH}/${id}`)).status;
}

/** Each event as `title start end`, with UTC times, in time order. */
export async function listEventSummaries(account: TestAccount) {
  const formatInstant = (instant: string) => new Date(instant).toISOString().slice(5, 16);
  return (await account.listRecords('event'))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
    .map(({ title, start, end }) => `${title} ${formatInstant(start)} ${formatInstant(end)}`);
}

/** Creates a one-hour event in May 2027, London time. */
export function createEvent(account: TestAccount, title: string, day: number, hour: number) {
  const start = `2027-05-${day}T${hour}:00:00+01:00`;
  return account.createEvent({ title, start, end: `2027-05-${day}T${hour + 1}:00:00+01:00` });
}
