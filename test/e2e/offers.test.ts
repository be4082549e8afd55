import {
  clickButton,
  completeShare,
  expect,
  getButtonContaining,
  openPath,
  pickTime,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import {
  buildSlot,
  createConflict,
  createOffer,
  getHeading,
  getHoldSwitch,
  getOfferCard,
  listEventSummaries,
  MESSAGE,
  pickSlot,
} from './support/offers.ts';

test.describe('holds', () => {
  test('accepting a held slot creates one event and releases the others', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ seed: createOffer, path: '/calendar' });
    await clickButton(page, 'Held for Sam, 11:00–11:30');
    expect(await page.getByText('Would any of these').textContent()).toBe(MESSAGE);
    await expect(getHoldSwitch(page)).toContainText('Held until Thu 13 May, 09:00');

    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await expect(page.getByText('Free in all your calendars, checked just now')).toBeVisible();
    await page.getByRole('textbox', { name: 'Event title' }).fill('Coffee with Sam');
    await clickButton(page, 'Add to calendar');
    await expect(
      page.getByText('Event added to your Daylark calendar. The other times are yours again.'),
    ).toBeVisible();
    await expect
      .poll(() => listEventSummaries(account))
      .toEqual([['Coffee with Sam', '2027-05-12T09:00:00.000Z', '2027-05-12T09:30:00.000Z']]);

    await clickButton(page, 'Send a confirmation');
    expect(await completeShare(page)).toBe('Great, see you then:\nWed 12 May, 10:00–10:30 (GMT+1)');

    await clickButton(page, 'Done');
    await expect(page.getByRole('group', { name: 'Tuesday 11 May' })).toBeVisible();
    await expect(getButtonContaining(page, 'Held for Sam')).toHaveCount(0);
    await openPath(page, '/offers');
    await getButtonContaining(page, 'Sam Booked · Tomorrow, 10:00–10:30').click();
    await expect(getButtonContaining(page, 'Coffee with Sam')).toBeVisible();
    await expect(getButtonContaining(page, 'They picked this')).toHaveCount(0);
  });

  test('a hold can be released and renewed', async ({ page, openApp }) => {
    const account = await openApp({ seed: createOffer, now: '2027-05-11T10:00:00+01:00' });
    const listOffers = () => account.listRecords('slotOffer');
    await getOfferCard(page, 'Sam').click();
    await getHoldSwitch(page).click();
    await expect.poll(listOffers).toMatchObject([{ status: 'open', holdUntil: null }]);
    await getHoldSwitch(page).click();
    await expect.poll(listOffers).toMatchObject([{ holdUntil: '2027-05-13T09:00:00.000Z' }]);
  });

  test('a held slot stays out of the plan and Find time until it is released', async ({
    page,
    openApp,
  }) => {
    await openApp({
      seed: async (account) => {
        await createOffer(account, { slots: [buildSlot(11, '09:30', '10:00')] });
        await account.createGoal({ title: 'Run', weeklyTargetMin: 60, sessionMin: 60 });
      },
    });
    await getButtonContaining(page, /^(Plan my day|Today’s plan)/).click();
    await expect(page.getByRole('listitem')).toContainText([
      /Held for Sam.*09:30–10:00/,
      '10:15–11:15',
    ]);

    await openPath(page, '/life');
    await clickButton(page, 'Find time for Run');
    await expect(page.getByRole('switch', { name: 'Today, 10:15–11:15' })).toBeChecked();

    await openPath(page, '/offers');
    await getOfferCard(page, 'Sam').click();
    await getHoldSwitch(page).click();
    await openPath(page, '/life');
    await clickButton(page, 'Find time for Run');
    await expect(page.getByRole('switch', { name: 'Today, 09:00–10:00' })).toBeChecked();
  });

  test('the event editor names the recipient of an offered time', async ({ page, openApp }) => {
    await openApp({ seed: createOffer, path: '/event' });
    const notice = page.getByText('You offered 11:00–11:30 to Sam and are waiting for an answer.');
    await expect(notice).toBeHidden();
    await pickTime(page, 'Start time', '11:00');
    await expect(notice).toBeVisible();
  });
});

test.describe('They picked this', () => {
  test('a joined range asks for one of its free starts', async ({ page, openApp }) => {
    const slots = [
      buildSlot(12, '10:00', '10:30'),
      buildSlot(12, '10:30', '11:00'),
      buildSlot(12, '11:00', '11:30'),
    ];
    const account = await openApp({
      path: '/offers',
      seed: async (account) => {
        await createOffer(account, { slots, isJoined: true, recipientTimeZone: 'Asia/Tokyo' });
        await createConflict(account, slots[0]);
      },
    });
    await getOfferCard(page, 'Sam').click();
    await expect(page.getByText('Partly taken by Dentist')).toBeVisible();
    await pickSlot(page, 'Tomorrow, 10:00–11:30');
    await expect(getButtonContaining(page, 'Choose a start')).toBeDisabled();
    await expect(page.getByRole('radio')).toHaveText(['10:30', '10:45', '11:00']);

    await page.getByRole('radio', { name: '10:45' }).click();
    await expect(page.getByRole('dialog')).toContainText('18:45–19:15 in Tokyo');
    await clickButton(page, 'Add to calendar');
    await expect
      .poll(() => listEventSummaries(account))
      .toContainEqual(['Meeting with Sam', '2027-05-12T09:45:00.000Z', '2027-05-12T10:15:00.000Z']);
  });

  test('a slot that was taken since the last sync is booked only on request', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ seed: createOffer });
    await getOfferCard(page, 'Sam').click();
    let resumePulls;
    const pullsResumed = new Promise((resolve) => (resumePulls = resolve));
    await page.route('**/v1/changes*', (route) => pullsResumed.then(() => route.continue()));
    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await createConflict(account);
    await clickButton(page, 'Add to calendar');
    await expect(page.getByText('Checking your calendars…')).toBeVisible();
    resumePulls();

    await expect(page.getByRole('alert')).toContainText('This time now clashes with Dentist.');
    await expect(getButtonContaining(page, 'Add to calendar')).toHaveCount(0);
    await clickButton(page, 'See the other times');
    await expect(page.getByRole('group', { name: 'Tomorrow, 10:00–10:30' })).toContainText(
      'Taken by Dentist',
    );
    expect(await account.listRecords('event')).toHaveLength(1);

    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await clickButton(page, 'Book anyway');
    await expect.poll(() => account.listRecords('event')).toHaveLength(2);
  });

  test('a stale offline acceptance is reported and books nothing', async ({ page, openApp }) => {
    const account = await openApp({ seed: createOffer });
    await getOfferCard(page, 'Sam').click();
    await setOffline(page, true);
    await createConflict(account);
    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await expect(
      page.getByRole('dialog').getByText('Offline · calendar last checked just now'),
    ).toBeVisible();
    await clickButton(page, 'Add to calendar');
    await expect(page.getByText('Event saved on this phone. Waiting to sync.')).toBeVisible();

    await setOffline(page, false);
    await expect(getButtonContaining(page, 'Discard')).toBeVisible();
    await expect(page.getByText('Taken by Dentist')).toBeVisible();
    expect(await account.listRecords('event')).toMatchObject([{ title: 'Dentist' }]);

    await pickSlot(page, 'Thu 13 May, 15:00–15:30');
    await clickButton(page, 'Add to calendar');
    await expect
      .poll(() => listEventSummaries(account))
      .toEqual([
        ['Dentist', '2027-05-12T09:00:00.000Z', '2027-05-12T10:00:00.000Z'],
        ['Meeting with Sam', '2027-05-13T14:00:00.000Z', '2027-05-13T14:30:00.000Z'],
      ]);
    await expect(page.getByRole('status').filter({ hasText: 'It’s booked' })).toBeVisible();
    await clickButton(page, 'Back');
    await expect(getHeading(page, 'Due soon')).toBeVisible();
    await expect(getButtonContaining(page, 'Discard')).toHaveCount(0);
  });

  test('Undo deletes the event and restores the hold', async ({ page, openApp }) => {
    const account = await openApp({ seed: createOffer });
    await getOfferCard(page, 'Sam').click();
    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await clickButton(page, 'Add to calendar');
    await expect.poll(() => account.listRecords('event')).toHaveLength(1);
    await clickButton(page, 'Undo');
    await expect(getHoldSwitch(page)).toBeChecked();
    await expect(getButtonContaining(page, 'They picked this')).toHaveCount(3);
    await expect.poll(() => account.listRecords('event')).toEqual([]);
  });

  test('a slot offered to two people names the other recipient', async ({ page, openApp }) => {
    await openApp({
      seed: async (account) => {
        await createOffer(account);
        await createOffer(account, { label: 'Alex', slots: [buildSlot(12, '10:00', '10:30')] });
      },
    });
    await getOfferCard(page, 'Sam').click();
    await expect(page.getByText('Also offered to Alex')).toBeVisible();
    await pickSlot(page, 'Tomorrow, 10:00–10:30');
    await clickButton(page, 'Add to calendar');
    await expect(page.getByText('You offered this time to Alex too.')).toBeVisible();
    await clickButton(page, 'Done');
    await expect(
      page.getByRole('group', { name: 'A time you offered Alex is taken' }),
    ).toContainText('It now clashes with Meeting with Sam. No other time is free.');
  });
});

test.describe('Home', () => {
  test('warns once for each event that lands on an offered slot', async ({ page, openApp }) => {
    const account = await openApp({ seed: createOffer });
    const warning = page.getByRole('group', { name: 'A time you offered Sam is taken' });
    await expect(getOfferCard(page, 'Sam')).toBeVisible();
    await expect(warning).toBeHidden();

    await createConflict(account);
    await syncApp(page);
    await expect(warning).toContainText('Tomorrow, 10:00–10:30');
    await expect(warning).toContainText('It now clashes with Dentist. 2 times still free.');
    await clickButton(page, 'Dismiss');
    await expect(warning).toBeHidden();

    await createConflict(account, buildSlot(13, '15:15', '16:00'));
    await syncApp(page);
    await expect(warning).toContainText('Thu 13 May, 15:00–15:30');
  });

  test('Send again keeps the free times of the same offer and replaces the taken one', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({
      seed: async (account) => {
        await createOffer(account);
        await createConflict(account, buildSlot(12, '09:00', '17:00'));
      },
    });
    await clickButton(page, 'Send again');
    await clickButton(page, 'Send these 3');
    const message = await completeShare(page);
    expect(message).toBe(
      [
        'Would any of these work for you?',
        '',
        'Tue 11 May, 11:00–11:30 (GMT+1)',
        'Thu 13 May, 15:00–15:30 (GMT+1)',
        'Fri 14 May, 09:00–09:30 (GMT+1)',
      ].join('\n'),
    );
    await expect
      .poll(() => account.listRecords('slotOffer'))
      .toMatchObject([{ label: 'Sam', status: 'open', message }]);
    await clickButton(page, 'Done');
    await expect(getOfferCard(page, 'Sam')).toBeVisible();
    await expect(page.getByText('A time you offered')).toBeHidden();
  });
});
