import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { auditScreen } from './support/auditScreen.ts';
import { chooseFile, waitForReview } from './support/imports.ts';
import { completeShare, expect, type OpenAppOptions, test, type TestApi } from './support/index.ts';

/** The name of a control to press, or any other interaction. */
type Action = string | RegExp | ((page: Page, api: TestApi) => Promise<unknown>);

/** `actions` start from the previous step's screen, and `text` shows once this one is ready. */
type Step = { route?: string; actions?: Action[]; text: string };

const LONG_TITLE = 'Prepare the international partnership review '.repeat(5).slice(0, 200);

function fillField(name: string, value: string): Action {
  return (page) => page.getByRole('textbox', { name }).fill(value);
}

const NEW_USER_EMAIL = `${randomUUID()}@example.com`;

async function openSignInLink(page: Page, api: TestApi) {
  const { text } = await api.waitForMessage(NEW_USER_EMAIL);
  await page.goto(`/sign-in?code=${/code=([\w-]+)/.exec(text)?.[1]}`);
}

const FLOWS: Record<string, { options: OpenAppOptions; steps: Step[] }> = {
  'signing in': {
    options: { signedIn: false },
    steps: [
      { route: 'SignIn', text: 'Send my link' },
      { actions: [fillField('E-mail', NEW_USER_EMAIL), 'Send my link'], text: 'Check your inbox' },
      { route: 'Onboarding', actions: [openSignInLink], text: 'Hi, I’m Lark' },
    ],
  },
  planning: {
    options: { sample: true },
    steps: [
      { route: 'Home', text: 'ready to review' },
      { route: 'Tasks', actions: ['See all tasks'], text: 'All tasks' },
      { actions: ['Back', 'Quick add'], text: 'What needs doing?' },
      { route: 'TaskEditor', actions: ['New task'], text: 'Estimate' },
      { route: 'PlanReview', actions: ['Back', /^Today’s plan/], text: 'Approve all' },
      { actions: ['Approve all'], text: 'Your day is planned' },
      { actions: ['Done', 'Ask Lark'], text: 'What can I plan for you?' },
      { actions: [fillField('Or type', 'Lunch with Sam at 1'), 'Send'], text: 'not saved yet' },
    ],
  },
  'the calendar': {
    options: { sample: true, path: '/calendar' },
    steps: [
      { route: 'Calendar', actions: ['Day'], text: 'Design review' },
      { actions: ['3-day'], text: 'Design review' },
      { actions: ['Week'], text: 'Sun' },
      { actions: ['Month'], text: '31' },
      { actions: ['Agenda'], text: 'Tomorrow' },
      { actions: [/^Design review/], text: 'Repeats' },
      { route: 'EventEditor', actions: ['Edit'], text: 'Edit event' },
      { actions: [/^Start date/], text: 'Next week' },
      { actions: ['Close', /^Start time/], text: 'Minute' },
      {
        route: 'CalendarAccounts',
        actions: ['Close', 'Back', 'Calendars'],
        text: 'Built in',
      },
    ],
  },
  sharing: {
    options: { sample: true, path: '/share' },
    steps: [
      { route: 'Share', text: 'Send these 3' },
      { route: 'BookingLinks', actions: ['Booking links'], text: 'Your links' },
      { route: 'BookingLinkEditor', actions: ['New link'], text: 'Next bookable times' },
      { route: 'Offers', actions: ['Back', 'Back', 'Sent offers'], text: 'Earlier' },
      { route: 'Offer', actions: [/^Priya/], text: 'Which time did they pick?' },
      { actions: ['Back', 'Back'], text: 'Friends' },
      {
        route: 'Answer',
        actions: ['Answer a message', fillField('Their message', 'Wed 9am ET or Thursday?')],
        text: 'Your reply',
      },
      { actions: ['Back', 'Preview'], text: 'Your message' },
      { route: 'OfferSent', actions: ['Send', completeShare], text: 'On its way!' },
    ],
  },
  'areas and goals': {
    options: { sample: true, path: '/life' },
    steps: [
      { route: 'Life', text: 'Goals that need time' },
      { route: 'Search', actions: [/^Search/, fillField('Search', 'run')], text: 'running shoes' },
      { actions: ['Back', /^Health/], text: 'Book a physio check' },
      { route: 'Area', actions: ['Board options', /^Open area/], text: 'Boards' },
      { route: 'Board', actions: [/^Fitness/], text: 'Book a physio check' },
      { route: 'Goal', actions: [/^Run/], text: 'Recent weeks' },
      { actions: ['Find time'], text: 'Nothing is saved until you confirm.' },
      {
        route: 'GoalEditor',
        actions: ['Close', 'Goal options', 'Edit goal'],
        text: 'Weekly target',
      },
    ],
  },
  importing: {
    options: { tier: 'pro', path: '/import' },
    steps: [
      { route: 'Import', text: 'Choose a PDF' },
      { actions: [(page) => chooseFile(page), waitForReview], text: 'Lark found' },
    ],
  },
  'a free account with a 200-character title': {
    options: { seed: (account) => account.createTask({ title: LONG_TITLE, due: '2027-05-11' }) },
    steps: [
      { text: 'partnership review' },
      { route: 'Settings', actions: ['Settings'], text: 'Your day' },
      { route: 'Paywall', actions: [/^Get Daylark Pro/], text: 'Annual' },
    ],
  },
};

function pressControl(page: Page, name: string | RegExp) {
  const [button, radio] = (['button', 'radio'] as const).map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  return button.or(radio).first().click();
}

test.use({ viewport: { width: 320, height: 680 } });

test('the flows visit every route', () => {
  const source = readFileSync(
    new URL('../../mobile/app/Types/navigation.ts', import.meta.url),
    'utf8',
  );
  const declaredRoutes = source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm) ?? [];
  const visitedRoutes = Object.values(FLOWS).flatMap(({ steps }) =>
    steps.flatMap(({ route }) => route ?? []),
  );

  // `Tabs` is a navigator, not a screen.
  expect(['Tabs', ...visitedRoutes].sort()).toEqual([...declaredRoutes].sort());
});

for (const [name, { options, steps }] of Object.entries(FLOWS)) {
  test(`${name}: screens pass axe in both themes and fit 320 points`, async ({
    page,
    api,
    openApp,
  }) => {
    test.slow();
    await openApp({ ...options, theme: 'system' });

    for (const { route, actions = [], text } of steps) {
      for (const action of actions) {
        await (typeof action === 'function' ? action(page, api) : pressControl(page, action));
      }
      const exposedElements = page.locator(':not([aria-hidden="true"] *)');
      await page.getByText(text).and(exposedElements).first().waitFor();
      await auditScreen(page, route ?? text);
    }
  });
}
