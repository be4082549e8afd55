import { randomUUID } from 'node:crypto';

import { submitConsent } from '../../dev/server/providers/submitConsent.ts';
import { expect, test } from './support/index.ts';

test('the dev panel edits, throttles and revokes a connected account', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp();
  const email = `${randomUUID()}@example.com`;
  const { url } = await account.fetchJson('POST', '/v1/calendar-authorizations', {
    provider: 'outlook',
  });
  const callback = await fetch(await submitConsent(url, { email, seed: 'sample' }), {
    redirect: 'manual',
  });
  const code = new URL(callback.headers.get('Location')!).searchParams.get('code');
  await account.fetchJson('POST', '/v1/calendar-accounts', { code });
  const section = page.getByRole('group', { name: 'Google and Outlook' });
  const pressChip = (label: string) => section.getByText(label, { exact: true }).click();
  const listFaultTypes = async () =>
    (await api.fetchJson('GET', `/dev/providers/accounts?userId=${account.userId}`))[0].faultTypes;

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await pressChip('Edit an event');
  await pressChip('Rename');
  await pressChip('Move +1h');

  await expect
    .poll(async () =>
      (await account.listRecords('event')).filter(({ title }) => title.endsWith('(edited)')),
    )
    .toMatchObject([{ title: 'One-to-one with Dana (edited)', start: '2027-05-11T15:30:00.000Z' }]);

  await pressChip('Throttle');
  await expect.poll(listFaultTypes).toEqual(['rateLimit']);
  await pressChip('Throttle');
  await expect.poll(listFaultTypes).toEqual([]);
  await pressChip('Revoke token');

  await expect(section.getByText('Outlook · revoked')).toBeVisible();
  await api.setClock('2027-05-11T09:30:00+01:00');
  await expect
    .poll(() => account.listRecords('calendarAccount'))
    .toMatchObject([{ status: 'needsReauth' }]);
});
