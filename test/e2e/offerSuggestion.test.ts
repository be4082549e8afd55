import {
  clickButton,
  expect,
  getButtonContaining,
  pickDate,
  pickTime,
  test,
} from './support/index.ts';
import { createConflict, createOffer, getOfferCard, listEventSummaries } from './support/offers.ts';

test('a time that the recipient suggested is checked and booked', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/offers',
    seed: (account) => Promise.all([createOffer(account), createConflict(account)]),
  });
  await getOfferCard(page, 'Sam').click();
  await clickButton(page, 'They suggested another time');
  await pickDate(page, 'Day', '2027-05-12');
  await pickTime(page, 'Starts', '10:30');
  await expect(page.getByRole('alert')).toContainText('This time now clashes with Dentist.');
  await expect(getButtonContaining(page, 'Add to calendar')).toHaveCount(0);

  await pickTime(page, 'Starts', '18:15');
  await page.getByRole('textbox', { name: 'Event title' }).fill('Drinks');
  await clickButton(page, 'Add to calendar');
  await expect(page.getByText('It’s booked')).toBeVisible();
  await expect
    .poll(() => listEventSummaries(account))
    .toContainEqual(['Drinks', '2027-05-12T17:15:00.000Z', '2027-05-12T17:45:00.000Z']);
  expect(await account.listRecords('slotOffer')).toMatchObject([{ status: 'accepted' }]);
});
