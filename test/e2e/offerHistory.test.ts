import { clickButton, expect, getButtonContaining, test } from './support/index.ts';
import { buildSlot, createOffer, getHeading, getOfferCard } from './support/offers.ts';

test('the empty state leads to Share', async ({ page, openApp }) => {
  await openApp({ path: '/offers' });
  await expect(getHeading(page, 'Nothing sent yet')).toBeVisible();
  await clickButton(page, 'Send open times');
  await expect(getButtonContaining(page, 'Send these 3')).toBeVisible();
});

test('awaiting offers precede newer ones whose times have passed', async ({ page, openApp }) => {
  await openApp({
    path: '/offers',
    seed: async (account) => {
      await createOffer(account, { sentAt: '2027-05-07T09:00:00+01:00' });
      await createOffer(account, { label: 'Alex', slots: [buildSlot(11, '08:00', '08:30')] });
    },
  });
  await expect(getOfferCard(page, '(Sam|Alex)')).toContainText(['Sam', 'These times have passed']);
});

test('an offer can be labelled, closed, reopened and deleted', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/offers',
    seed: (account) => createOffer(account, { label: null }),
  });
  const listOffers = () => account.listRecords('slotOffer');
  await getOfferCard(page, '3 times offered').click();
  await clickButton(page, 'Edit name');
  await page.getByRole('textbox', { name: 'Name' }).fill('  Priya ');
  await clickButton(page, 'Save');
  await clickButton(page, 'Close offer');
  await clickButton(page, 'Hide notice');
  await expect.poll(listOffers).toMatchObject([{ label: 'Priya', status: 'closed' }]);
  await expect(getButtonContaining(page, 'They picked this')).toHaveCount(0);

  await clickButton(page, 'Reopen');
  await expect(getButtonContaining(page, 'They picked this')).toHaveCount(3);
  await clickButton(page, 'Delete offer');
  await clickButton(page, 'Delete');
  await expect(getHeading(page, 'Nothing sent yet')).toBeVisible();
  await expect.poll(listOffers).toEqual([]);
});
