import { expect, openPath, reloadApp, syncApp, test } from './support/index.ts';

const CONFLICT_TEXT = 'Now clashes with Stand-up · 09:30–10:15';

/** Approves a plan with one block, 09:00–10:00, and opens Home at 08:00. */
async function approvePlan({ page, openApp }) {
  const account = await openApp({
    now: '2027-05-11T08:00:00+01:00',
    path: '/plan',
    seed: (account) => account.createTask({ title: 'Logo concepts', estimateMin: 60 }),
  });
  await page.getByRole('button', { name: 'Approve all' }).click();
  await expect(page.getByText(/^1 block added to/)).toBeVisible();
  await openPath(page, '/');
  return account;
}

async function createOverlappingEvent(page, account) {
  await account.createEvent({
    title: 'Stand-up',
    start: '2027-05-11T09:30:00+01:00',
    end: '2027-05-11T10:15:00+01:00',
  });
  await syncApp(page);
  await expect(page.getByText(CONFLICT_TEXT)).toBeVisible();
}

test('Home warns about a meeting that overlaps a block, and moves the block to free time', async ({
  page,
  openApp,
}) => {
  const account = await approvePlan({ page, openApp });
  await createOverlappingEvent(page, account);
  await page.getByRole('button', { name: 'Move it' }).click();
  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByText(CONFLICT_TEXT)).toBeHidden();
  await expect
    .poll(async () =>
      (await account.listRecords('event')).map(({ title, start }) => `${title} ${start}`).sort(),
    )
    .toEqual(['Logo concepts 2027-05-11T09:30:00.000Z', 'Stand-up 2027-05-11T08:30:00.000Z']);
});

test('a kept overlap stays dismissed after a restart', async ({ page, openApp }) => {
  await createOverlappingEvent(page, await approvePlan({ page, openApp }));
  await page.getByRole('button', { name: 'Keep it' }).click();
  await reloadApp(page);
  await expect(page.getByText('Approved · 0 of 1 block done')).toBeVisible();
  await expect(page.getByText(CONFLICT_TEXT)).toBeHidden();
});

test('the banner names an approved plan and counts its missed blocks', async ({
  page,
  openApp,
  api,
}) => {
  await approvePlan({ page, openApp });
  await api.setClock('2027-05-11T10:30:00+01:00');
  await expect(
    page.getByRole('button', { name: 'Today’s plan Approved · 0 of 1 block done · 1 missed' }),
  ).toBeVisible();
});
