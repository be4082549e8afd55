import { createWav } from '../clips/createWav.ts';
import { readClip } from '../clips/index.ts';
import {
  createEvent,
  getDraftStatus,
  getSheet,
  holdAndSpeak,
  listEventSummaries,
  loadSpeechModel,
  releaseButton,
  submitText,
  typeRequest,
  waitForPlayback,
} from './support/assistant.ts';
import { expect, getButton, setMicrophoneInput, test } from './support/index.ts';

const LUNCH_CLIP = readClip('lunch-with-sam');
const SILENT_CLIP = createWav(0.5, () => 0);

test('acceptance 5: a spoken request is saved only after Confirm', async ({ page, openApp }) => {
  const account = await openApp({ seed: loadSpeechModel });

  await holdAndSpeak(page, 'Ask Lark', LUNCH_CLIP);
  await expect(page.getByRole('img', { name: 'Input level' })).toBeVisible();
  await expect(getSheet(page)).toContainText(/“Lunch with Sam at (one|1)”/);
  await releaseButton(page);

  const card = page.getByRole('group', { name: 'Create event' });
  await expect(card).toContainText('Lunch with Sam');
  await expect(card).toContainText('13:00–14:00 today');
  await expect(card).toContainText('Daylark calendar · no conflicts');
  expect(await listEventSummaries(account)).toEqual([]);

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Event added')).toBeVisible();
  await expect(page.getByRole('button', { name: /Lunch with Sam/ })).toBeVisible();
  expect(await listEventSummaries(account)).toEqual(['Lunch with Sam 05-11T12:00 05-11T13:00']);
});

test('acceptance 6: Cancel creates no event and cancels the draft', async ({ page, openApp }) => {
  const account = await openApp({ seed: loadSpeechModel, path: '/calendar' });
  await holdAndSpeak(page, 'Ask Lark', LUNCH_CLIP);
  const draft = await releaseButton(page);
  expect(draft).toMatchObject({ actionType: 'createEvent', status: 'pending' });

  await getButton(page, 'Cancel').click();

  await expect(getSheet(page)).toBeHidden();
  await expect.poll(() => getDraftStatus(account, draft)).toBe('cancelled');
  expect(await listEventSummaries(account)).toEqual([]);
});

test('two taps record a request without holding', async ({ page, openApp }) => {
  await openApp({ seed: loadSpeechModel });
  await setMicrophoneInput(page, LUNCH_CLIP);

  await getButton(page, 'Ask Lark').click();
  await getButton(page, 'Speak to Lark').click();
  await waitForPlayback(page, LUNCH_CLIP);
  await getButton(page, 'Stop and send').click();

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('13:00–14:00');
});

test('a finger that drifts during the hold keeps recording', async ({ page, openApp }) => {
  await openApp({ seed: loadSpeechModel });
  await setMicrophoneInput(page, LUNCH_CLIP);
  await getButton(page, 'Ask Lark').click();
  await getButton(page, 'Speak to Lark').hover();
  const { x = 0, y = 0 } = (await getButton(page, 'Speak to Lark').boundingBox()) ?? {};
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsetY: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + 50, y: y + offsetY }],
    });

  await sendTouch('touchStart', 50);
  await waitForPlayback(page, LUNCH_CLIP);
  for (const offsetY of [70, 100, 130]) await sendTouch('touchMove', offsetY);
  await expect(page.getByText('Release to send')).toBeVisible();
  await sendTouch('touchEnd', 130);

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('13:00–14:00');
});

test('a spoken answer completes the same draft', async ({ page, openApp }) => {
  const account = await openApp({
    seed: (account) =>
      Promise.all([
        loadSpeechModel(account),
        createEvent(account, 'Dentist', 12, 10),
        createEvent(account, 'Dentist', 14, 15),
      ]),
  });
  const draft = await typeRequest(page, 'Cancel the dentist');
  await expect(page.getByText('Hold to answer')).toBeVisible();

  await holdAndSpeak(page, 'Speak to Lark', readClip('second-one'));
  expect((await releaseButton(page)).id).toBe(draft.id);
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Event deleted')).toBeVisible();
  expect(await listEventSummaries(account)).toEqual(['Dentist 05-12T09:00 05-12T10:00']);
});

test('silence gets no invented words, and keeps a draft on screen', async ({ page, openApp }) => {
  await openApp({ seed: loadSpeechModel });

  await holdAndSpeak(page, 'Ask Lark', SILENT_CLIP);
  await releaseButton(page);
  await expect(getSheet(page)).toContainText(/I didn.t catch that/);
  await expect(getButton(page, 'Confirm')).toBeHidden();

  await submitText(page, 'Dinner at 7');
  await expect(getButton(page, 'Confirm')).toBeVisible();
  await holdAndSpeak(page, 'Speak to Lark', SILENT_CLIP);
  await releaseButton(page);
  await expect(getSheet(page)).toContainText(/I didn.t catch that/);
  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('19:00–20:00');
});

test('a denied microphone is explained, and typing still works', async ({ page, openApp }) => {
  await openApp();

  await getButton(page, 'Ask Lark').click({ delay: 1000 });
  await expect(getSheet(page)).toContainText('Lark needs the microphone');
  await getButton(page, 'Open settings').click();
  await expect(page.getByText('A phone opens its settings here')).toBeVisible();

  await submitText(page, 'Lunch with Sam at 1');
  await expect(getButton(page, 'Confirm')).toBeVisible();
});
