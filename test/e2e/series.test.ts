import { getSheet, typeRequest } from './support/assistant.ts';
import {
  clickButton,
  expect,
  getButton,
  openPath,
  pickDate,
  pickTime,
  setOffline,
  test,
} from './support/index.ts';

async function listEventLines(account) {
  const events = await account.listRecords('event');
  return events.map(({ start, title }) => `${start.slice(5, 10)} ${title}`).sort();
}

function seedSeries(account) {
  return account.createEvent({
    title: 'Chemistry',
    start: '2027-05-10T10:00:00+01:00',
    end: '2027-05-10T11:00:00+01:00',
    recurrence: 'FREQ=DAILY;COUNT=3',
  });
}

test('a weekly class entered offline shows at once and syncs', async ({ page, openApp }) => {
  const account = await openApp({ path: '/calendar' });
  await setOffline(page, true);
  await clickButton(page, 'Add an event or a block');
  await clickButton(page, /^New event/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Chemistry');
  await clickButton(page, /^Repeat, /);
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await pickDate(page, 'Ends', '2027-05-18');
  await clickButton(page, 'Done');
  await expect(getButton(page, 'Repeat, Every Tue and Thu until Tue 18 May')).toBeVisible();
  await expect(page.getByText('Repeating events stay on your Daylark calendar.')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(getButton(page, /^Chemistry, /).first()).toBeVisible();

  await setOffline(page, false);
  await expect
    .poll(() => listEventLines(account))
    .toEqual(['05-11 Chemistry', '05-13 Chemistry', '05-18 Chemistry']);
});

test('changing and deleting ask which events, and have Undo', async ({ page, openApp }) => {
  const account = await openApp({ path: '/calendar', seed: seedSeries });
  const initialLines = ['05-10 Chemistry', '05-11 Chemistry', '05-12 Chemistry'];
  await clickButton(page, /^Chemistry, /);
  await expect(page.getByText('Every day until Wed 12 May')).toBeVisible();
  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lab');
  await clickButton(page, 'Save');
  await clickButton(page, 'This and following');
  await expect
    .poll(() => listEventLines(account))
    .toEqual(['05-10 Chemistry', '05-11 Lab', '05-12 Lab']);
  await clickButton(page, 'Undo');
  await expect.poll(() => listEventLines(account)).toEqual(initialLines);

  await clickButton(page, /^Chemistry, /);
  await clickButton(page, 'Delete');
  await clickButton(page, 'All events');
  await expect.poll(() => listEventLines(account)).toEqual([]);
  await clickButton(page, 'Undo');
  await expect.poll(() => listEventLines(account)).toEqual(initialLines);
});

test('Lark shows a repeat before saving it', async ({ page, openApp }) => {
  const account = await openApp();
  await typeRequest(page, 'Chemistry every Mon and Wed 10 to 11:30 until 28 May');
  await expect(getSheet(page).getByText('Every Mon and Wed until Fri 28 May')).toBeVisible();
  await clickButton(page, /^Confirm/);
  await expect
    .poll(() => listEventLines(account))
    .toEqual(['12', '17', '19', '24', '26'].map((day) => `05-${day} Chemistry`));
});

test('finishing a task from Quick add adds the next, and Undo removes it', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const listDues = async () => (await account.listRecords('task')).map(({ due }) => due).sort();
  await clickButton(page, 'Quick add');
  await page
    .getByRole('textbox', { name: 'What needs doing?' })
    .fill('Problem set 2h every Friday 5pm');
  await expect(page.getByText('Every Friday', { exact: true })).toBeVisible();
  await clickButton(page, 'Add task');
  await expect.poll(listDues).toEqual(['2027-05-14T16:00:00.000Z']);
  await openPath(page, '/');
  await expect(getButton(page, /^Problem set.*Every Friday/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Problem set' }).click();
  await expect(page.getByText('Task done. The next one is due Fri 21 May.')).toBeVisible();
  await expect.poll(listDues).toEqual(['2027-05-14T16:00:00.000Z', '2027-05-21T16:00:00.000Z']);
  await clickButton(page, 'Undo');
  await expect.poll(listDues).toEqual(['2027-05-14T16:00:00.000Z']);
});

test('Lark and the editor name a new repeat’s clash on a later date', async ({ page, openApp }) => {
  const warning = 'Overlaps “Dentist” on Mon 17 May, and clashes on 1 later date';
  await openApp({
    async seed(account) {
      for (const date of ['2027-05-17', '2027-05-26']) {
        const times = { start: `${date}T11:00:00+01:00`, end: `${date}T12:00:00+01:00` };
        await account.createEvent({ title: 'Dentist', ...times });
      }
    },
  });
  await typeRequest(page, 'Chemistry every Mon and Wed 10 to 11:30 until 28 May');
  await expect(getSheet(page).getByText(warning)).toBeVisible();

  await clickButton(page, 'Edit');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Chemistry');
  await expect(getSheet(page)).toBeHidden();
  await expect(page.getByRole('status').getByText(warning)).toBeVisible();
});

test('editing a repeat’s time names a clash on another date', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    async seed(account) {
      await seedSeries(account);
      const times = { start: '2027-05-12T14:00:00+01:00', end: '2027-05-12T15:00:00+01:00' };
      await account.createEvent({ title: 'Dentist', ...times });
    },
  });
  await clickButton(page, /^Chemistry, /);
  await clickButton(page, 'Edit');
  await pickTime(page, 'Start time', '14:00');

  await expect(
    page.getByText('Overlaps “Dentist” on Wed 12 May, if all events change'),
  ).toBeVisible();
});
