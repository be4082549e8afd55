import { dragWithMouse, getHourLineY } from './support/calendar.ts';
import {
  connectProvider,
  createProviderAccount,
  getTodayTimes,
} from './support/calendarAccounts.ts';
import { expect, getButton, openPath, syncApp, test as baseTest } from './support/index.ts';

const REVIEW_LABEL = 'Review, 10:00–11:00';

/** `openReview` shows the calendar with one Google event, Review, which has the given fields. */
const test = baseTest.extend<{ openReview }>({
  openReview: ({ page, openApp, api }, use) =>
    use(async (fields = {}) => {
      const account = await openApp({ path: '/calendars' });
      const review = { title: 'Review', ...getTodayTimes('10:00', '11:00'), ...fields };
      const google = await createProviderAccount(api, 'Google', [review]);
      await connectProvider(page, google);
      await getButton(page, 'Keep them in Daylark').click();
      await openPath(page, '/calendar');
      await expect(getButton(page, REVIEW_LABEL)).toBeInViewport();
      const getEvent = async () => (await account.listRecords('event'))[0];
      return { account, google, getEvent };
    }),
});

async function dragToNoon(page) {
  const start = { x: 220, y: (await getHourLineY(page, '10:00')) + 20 };
  await dragWithMouse(page, start, { x: 220, y: (await getHourLineY(page, '12:00')) + 20 });
}

async function renameReview(page) {
  await getButton(page, REVIEW_LABEL).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Critique');
  await getButton(page, 'Save').click();
}

test('someone else’s event says why it can be neither dragged nor edited', async ({
  page,
  openReview,
}) => {
  const reason = 'Someone else organises this event, so only they can change it.';
  await openReview({ response: 'accepted' });
  await dragToNoon(page);
  await expect(page.getByText(reason)).toBeVisible();

  await getButton(page, REVIEW_LABEL).click();
  await expect(page.getByRole('dialog')).toContainText(reason);
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test('details, the editor and deletion say that only this occurrence changes', async ({
  page,
  openReview,
}) => {
  await openReview({ seriesId: 'weekly' });
  await getButton(page, REVIEW_LABEL).click();
  await expect(page.getByText('Changes here apply to this occurrence only')).toBeVisible();
  await getButton(page, 'Edit').click();
  await expect(page.getByText('This event repeats. Only this occurrence changes.')).toBeVisible();
  await getButton(page, 'Delete event').click();
  await expect(page.getByRole('dialog')).toContainText('Only this occurrence is deleted.');
});

test('dragging, deleting and editing an event with guests each ask first', async ({
  page,
  openReview,
}) => {
  const { google, getEvent } = await openReview({ hasAttendees: true });
  await dragToNoon(page);
  await expect(page.getByRole('dialog')).toContainText(
    'New time: Today, 12:00–13:00. The guests of “Review” will be told.',
  );
  await getButton(page, 'Cancel').click();

  await getButton(page, REVIEW_LABEL).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Its guests will be told');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();

  await renameReview(page);
  await expect(page.getByRole('dialog', { name: 'Change it for everyone?' })).toBeVisible();
  expect(await getEvent()).toMatchObject({ title: 'Review', start: '2027-05-11T09:00:00.000Z' });
  await getButton(page, 'Change and tell guests').click();
  await expect.poll(google.listEvents).toMatchObject([{ title: 'Critique' }]);
});

test('details show a write as pending while the provider throttles it', async ({
  page,
  openReview,
}) => {
  const { google } = await openReview();
  await google.addFault({ type: 'rateLimit', operation: 'updateEvent', retryAfterSec: 600 });
  await renameReview(page);
  await getButton(page, /^Critique/).click();
  await expect(page.getByRole('dialog')).toContainText('Saved in Daylark, and on its way to');
});

for (const [action, expectedTitle] of [
  ['Retry', 'Critique'],
  ['Discard', 'Review'],
]) {
  test(`${action} in the details resolves a refused write`, async ({ page, openReview }) => {
    const { google, getEvent } = await openReview();
    await google.addFault({ type: 'forbidden', operation: 'updateEvent', count: 1 });
    await renameReview(page);
    await expect.poll(getEvent).toMatchObject({ writeStatus: 'failed' });
    await syncApp(page);

    await getButton(page, /^Critique/).click();
    await expect(page.getByRole('dialog')).toContainText('Couldn’t save your change');
    await getButton(page, action).click();
    await expect.poll(getEvent).toMatchObject({ title: expectedTitle, writeStatus: 'synced' });
    expect(await google.listEvents()).toMatchObject([{ title: expectedTitle }]);
  });
}

test('details say when the provider’s edit replaced the user’s', async ({ page, openReview }) => {
  const { account, google, getEvent } = await openReview();
  const { id, externalId } = await getEvent();
  // A poll would deliver the provider's edit first, and then nothing would conflict.
  await google.addFault({ type: 'serverError', operation: 'listEvents' });
  await google.updateEvent(externalId, { title: 'Retro' });
  await account.submitEdit('updateEvent', { title: 'Critique' }, id);
  await expect.poll(getEvent).toMatchObject({ title: 'Retro', writeStatus: 'overridden' });
  await syncApp(page);

  await getButton(page, /^Retro/).click();
  await expect(page.getByRole('dialog')).toContainText('so your version wasn’t kept');
  await getButton(page, 'Got it').click();
  await expect.poll(getEvent).toMatchObject({ writeStatus: 'synced' });
});

test('details say that a write waits for an account whose grant is revoked', async ({
  page,
  openReview,
}) => {
  const { google } = await openReview();
  await google.revokeGrant();
  await renameReview(page);
  await getButton(page, /^Critique/).click();
  await syncApp(page);
  await expect(page.getByRole('dialog')).toContainText('Saved in Daylark. Waiting for Google.', {
    ignoreCase: true,
  });
  await expect(page.getByRole('dialog')).not.toContainText('on its way');
});
