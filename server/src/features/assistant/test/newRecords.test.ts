import { describe, expect, it } from 'vitest';

import {
  buildCalendar,
  buildCalendarAccount,
  buildRecords,
  buildTime,
} from '../../../../../core/test/builders.ts';
import { describeResolution, resolveText } from './sampleWeek.ts';

function expectDrafts(actionType: string, cases: [string, string][]) {
  it.each(cases)('reads "%s" as %s', (text, expected) => {
    const resolution = resolveText(text);
    expect([resolution.actionType, describeResolution(resolution)]).toEqual([actionType, expected]);
  });
}

describe('an hour without a.m. or p.m.', () => {
  expectDrafts('createEvent', [
    ['Lunch with Sam at 1', 'Lunch with Sam | 05-11 13:00 to 14:00'],
    ['dinner at 7', 'Dinner | 05-11 19:00 to 20:00'],
    ['dinner at ７', 'Dinner | 05-11 19:00 to 20:00'],
    ['dinner at 18h', 'Dinner | 05-11 18:00 to 19:00'],
    ['dinner at 18h30 for 2h', 'Dinner | 05-11 18:30 to 20:30'],
    ['coffee w/ Jo tmrw 9a', 'Coffee with Jo | 05-12 09:00 to 10:00'],
    ['seminar in room 9a at 2:30p', 'Seminar in room 9a | 05-11 14:30 to 15:30'],
    ['breakfast at 6 tomorrow', 'Breakfast | 05-12 06:00 to 07:00'],
    ['morning run tomorrow at 6', 'Morning run | 05-12 06:00 to 07:00'],
    ['movie night Friday at 8', 'Movie night | 05-14 20:00 to 21:00'],
    ['table for two at eight tonight', 'Table for two | 05-11 20:00 to 21:00'],
    ['deploy at 1 tonight', 'Deploy | 05-12 01:00 to 02:00'],
    ['launch at midnight', 'Launch | 05-12 00:00 to 01:00'],
    ['schedule a meeting for 3', 'Meeting | 05-11 15:00 to 16:00'],
  ]);
});

describe('a word that can be read two ways', () => {
  expectDrafts('createEvent', [
    ['Football game Friday at 7', 'Football game | 05-14 19:00 to 20:00'],
    ['tennis match Saturday at 10', 'Tennis match | 05-15 10:00 to 11:00'],
    ['Show rehearsal Friday at 2', 'Show rehearsal | 05-14 14:00 to 15:00'],
    ['Push notification review Friday at 2', 'Push notification review | 05-14 14:00 to 15:00'],
  ]);

  it.each([
    ['push design review Friday at 2', 'moveEvent'],
    ['show my rehearsal Friday at 2', 'query'],
  ])('keeps "%s" a %s', (text, actionType) => {
    expect(resolveText(text).actionType).toBe(actionType);
  });
});

describe('a repeat', () => {
  it.each([
    [
      'Chemistry every Mon and Wed 10 to 11:30 until 28 May',
      'Chemistry | 05-12 10:00 to 11:30',
      'FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270528',
    ],
    ['piano on Tuesdays at 5', 'Piano | 05-11 17:00 to 18:00', 'FREQ=WEEKLY;BYDAY=TU'],
    [
      'yoga every other Thursday at 6',
      'Yoga | 05-13 18:00 to 19:00',
      'FREQ=WEEKLY;INTERVAL=2;BYDAY=TH',
    ],
    [
      'school run at 8:15am on weekdays',
      'School run | 05-12 08:15 to 09:15',
      'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    ],
    [
      'lab every Thursday at 2 starting 1 June',
      'Lab | 06-03 14:00 to 15:00',
      'FREQ=WEEKLY;BYDAY=TH',
    ],
    [
      'sync every Monday at 7am Tokyo time',
      'Sync | 05-16 23:00 to 05-17 00:00',
      'FREQ=WEEKLY;BYDAY=SU',
    ],
    ['remind me to stretch every day', 'Stretch | 05-11', 'FREQ=DAILY'],
    [
      'remind me to pay rent every month on the 31st',
      'Pay rent | 05-31',
      'FREQ=MONTHLY;BYMONTHDAY=-1',
    ],
  ])('reads "%s"', (text, expected, recurrence) => {
    const resolution = resolveText(text);
    expect([describeResolution(resolution), resolution.payload.recurrence]).toEqual([
      expected,
      recurrence,
    ]);
    expect(resolution.notices.join()).not.toContain('Only this');
  });

  it('keeps the repeat in the choices of a question about the time', () => {
    const { question } = resolveText('seminar every Thursday');
    expect(question.choices.map(({ changes }) => changes.when.repeat?.weekdays)).toEqual(
      question.choices.map(() => ['thu']),
    );
  });
});

describe('a time that has passed', () => {
  expectDrafts('createEvent', [
    ['call with Ana at 8am', 'Call with Ana | 05-12 08:00 to 09:00'],
    ['gym at 7', 'Gym | 05-11 19:00 to 20:00'],
    ['stand-up at 8', 'Stand-up | 05-12 08:00 to 09:00'],
    ['swim on Tuesday at 8am', 'Swim | 05-18 08:00 to 09:00'],
  ]);

  it('moves lunch to tomorrow once one o’clock has passed', () => {
    const resolution = resolveText('Lunch with Sam at 1', { now: buildTime('14:00') });
    expect(describeResolution(resolution)).toBe('Lunch with Sam | 05-12 13:00 to 14:00');
  });
});

describe('a verb with two meanings', () => {
  expectDrafts('createEvent', [
    ['Tom needs to move the sofa on Saturday', 'What time on Sat 15 May?'],
    ['Tom has to move my car on Friday at 11', 'Tom has to move my car | 05-14 11:00 to 12:00'],
    ['start the new job on June 1', 'What time on Tue 1 Jun?'],
    ['start on Monday at Acme', 'What time on Mon 17 May?'],
  ]);
  expectDrafts('createTask', [
    ['start the job application on Friday', 'Start the job application | 05-14'],
    ['start on the report tomorrow', 'Start on the report | 05-12'],
  ]);
});

describe('a remark before the request', () => {
  expectDrafts('createEvent', [
    ['I finished the report. Add lunch at 1', 'Lunch | 05-11 13:00 to 14:00'],
    ['I finished the report yesterday, so add lunch at 1', 'Lunch | 05-11 13:00 to 14:00'],
    ['The report is done. Lunch at 1', 'Lunch | 05-11 13:00 to 14:00'],
    ["I'm starving. Add lunch at 1", 'Lunch | 05-11 13:00 to 14:00'],
    ['I ordered a taxi for Friday at 6. Add it to my calendar', 'Taxi | 05-14 18:00 to 19:00'],
  ]);
  expectDrafts('createTask', [
    ['I sent the invoice. Remind me to call Jo on Friday', 'Call Jo | 05-14'],
    ['I sent the invoice, remind me to chase it on Friday', 'Chase the invoice | 05-14'],
  ]);
});

describe('dates', () => {
  expectDrafts('createEvent', [
    ['haircut on the twenty-first at two thirty p.m.', 'Haircut | 05-21 14:30 to 15:30'],
    ['dentist a week from Friday at 10', 'Dentist | 05-21 10:00 to 11:00'],
    ['meeting Friday at 3pm next week', 'Meeting | 05-21 15:00 to 16:00'],
    ['meeting Tuesday after next at 3', 'Meeting | 05-25 15:00 to 16:00'],
    ['yoga this Monday at 6pm', 'Yoga | 05-17 18:00 to 19:00'],
    ['run the day after tomorrow at 7', 'Run | 05-13 07:00 to 08:00'],
    ['flight June third at 06:15', 'Flight | 06-03 06:15 to 07:15'],
    ['meeting in June on the 15th at 3', 'Meeting | 06-15 15:00 to 16:00'],
    ['dentist Friday 14 May 10:30', 'Dentist | 05-14 10:30 to 11:30'],
    ['office hours Wed 3-4', 'Office hours | 05-12 15:00 to 16:00'],
    ['seminar Thu 2pm', 'Seminar | 05-13 14:00 to 15:00'],
    ['call on 5/20 at 2', 'Call | 05-20 14:00 to 15:00'],
    ['exam 2027-06-01 at 9', 'Exam | 06-01 09:00 to 10:00'],
    ['dinner on Christmas Eve at 6', 'Dinner | 12-24 18:00 to 19:00'],
    ['call Bob in half an hour', 'Call Bob | 05-11 09:30 to 10:30'],
  ]);
});

describe('ranges and durations', () => {
  expectDrafts('createEvent', [
    ['workshop Friday from 2 to 4', 'Workshop | 05-14 14:00 to 16:00'],
    ['workshop 11-1 tomorrow', 'Workshop | 05-12 11:00 to 13:00'],
    ['focus time between 2 and 3:30 on Friday', 'Focus time | 05-14 14:00 to 15:30'],
    ['party Saturday 9pm to 1am', 'Party | 05-15 21:00 to 05-16 01:00'],
    ['rehearsal tomorrow 7 to 9pm', 'Rehearsal | 05-12 19:00 to 21:00'],
    ['book a 30 minute call with Lee at 4', 'Call with Lee | 05-11 16:00 to 16:30'],
    ['block two hours for writing tomorrow at 2', 'Writing | 05-12 14:00 to 16:00'],
    ['sync at ten thirty tomorrow for forty five minutes', 'Sync | 05-12 10:30 to 11:15'],
    ['conference June 3 to 5', 'Conference | 06-03 to 06-06'],
    ['conference from Monday to Wednesday', 'Conference | 05-17 to 05-20'],
    ['hackathon all day Friday', 'Hackathon | 05-14 to 05-15'],
    ['Mum’s birthday on July 4th', "Mum's birthday | 07-04 to 07-05"],
    ['block out tomorrow morning for deep work', 'Deep work | 05-12 08:00 to 12:00'],
    ["I'm off Friday afternoon", 'Off | 05-14 12:00 to 17:00'],
    ['studying all afternoon tomorrow', 'Studying | 05-12 12:00 to 17:00'],
    ['reserve a table Friday evening', 'What time on Fri 14 May?'],
    ['add 2 hours of admin Friday at 2', 'Admin | 05-14 14:00 to 16:00'],
    ['paid leave next week', 'Paid leave | 05-17 to 05-24'],
    ['vacation next week', 'Vacation | 05-17 to 05-24'],
  ]);
});

describe('speech and typing', () => {
  expectDrafts('createEvent', [
    ['Lunch with Sam at one.', 'Lunch with Sam | 05-11 13:00 to 14:00'],
    ['lunch with Sam at won', 'Lunch with Sam | 05-11 13:00 to 14:00'],
    ['yoga at half-past six to-morrow for an hour and a half', 'Yoga | 05-12 18:30 to 20:00'],
    [
      'um, could you please add, uh, tea at quarter to eleven, thanks',
      'Tea | 05-11 10:45 to 11:45',
    ],
    [
      'Hey Lark, I’m having dinner with Kim on Thursday at 8',
      'Dinner with Kim | 05-13 20:00 to 21:00',
    ],
    ['tea at ten to four', 'Tea | 05-11 15:50 to 16:50'],
    ['tea at 3.30', 'Tea | 05-11 15:30 to 16:30'],
    ['  tea\ttmrw 330PM ', 'Tea | 05-12 15:30 to 16:30'],
    ['scedule a meting tommorow at 3', 'Meeting | 05-12 15:00 to 16:00'],
    ['coffee w/ Al on sat @ 10', 'Coffee with Al | 05-15 10:00 to 11:00'],
  ]);
});

describe('self-corrections', () => {
  expectDrafts('createEvent', [
    ['lunch at 1, no, 2', 'Lunch | 05-11 14:00 to 15:00'],
    ['lunch Monday at 1 no wait Thursday at 2', 'Lunch | 05-13 14:00 to 15:00'],
    ['call Friday at 7pm actually make that 8', 'Call | 05-14 20:00 to 21:00'],
    ['lunch with Sam, I mean Alex, at 1', 'Lunch with Alex | 05-11 13:00 to 14:00'],
    ['lunch with Sam at 1, I mean with Alex', 'Lunch with Alex | 05-11 13:00 to 14:00'],
    ['lunch at 1 scratch that dinner at 7', 'Dinner | 05-11 19:00 to 20:00'],
    ['dinner with no phones at 7', 'Dinner with no phones | 05-11 19:00 to 20:00'],
  ]);
});

describe('titles that resemble times or commands', () => {
  expectDrafts('createEvent', [
    ['one on one with Bob at ten', 'One on one with Bob | 05-11 10:00 to 11:00'],
    ['Christmas party on Friday at 8', 'Christmas party | 05-14 20:00 to 21:00'],
    ['Sunday roast on Saturday at 1', 'Sunday roast | 05-15 13:00 to 14:00'],
    ['add "Friday Night Lights" tomorrow at 8pm', 'Friday Night Lights | 05-12 20:00 to 21:00'],
    ['meet at 10 Downing Street at 4', 'Meet at 10 Downing Street | 05-11 16:00 to 17:00'],
    ['meeting in room 4 on Friday at 2', 'Meeting in room 4 | 05-14 14:00 to 15:00'],
    ['demo on the 3rd floor at 2', 'Demo on the 3rd floor | 05-11 14:00 to 15:00'],
    ['lunch with April on Friday at 1', 'Lunch with April | 05-14 13:00 to 14:00'],
    ['clear the garage on Saturday at 10', 'Clear the garage | 05-15 10:00 to 11:00'],
    ['help Tom move on Saturday at 10', 'Help Tom move | 05-15 10:00 to 11:00'],
    ['shift tomorrow 5 to 11', 'Shift | 05-12 17:00 to 23:00'],
    ['nails done Friday at 3', 'Nails done | 05-14 15:00 to 16:00'],
    ['I signed up for a workshop on Saturday at 10', 'Workshop | 05-15 10:00 to 11:00'],
    ['monthly invoice run on the 28th at 9', 'Monthly invoice run | 05-28 09:00 to 10:00'],
    ['tutoring Tuesdays and Thursdays at 4', 'Tutoring | 05-11 16:00 to 17:00'],
    ['chat about fees and who pays at 4', 'Chat about fees and who pays | 05-11 16:00 to 17:00'],
    ['I ordered a taxi for tomorrow at 6am', 'Taxi | 05-12 06:00 to 07:00'],
    ['invoice review on Friday', 'What time on Fri 14 May?'],
    ['book club on Thursday at 7pm', 'Book club | 05-13 19:00 to 20:00'],
  ]);
});

describe('tasks', () => {
  expectDrafts('createTask', [
    ['Remind me to send the form by Friday, 20 minutes', 'Send the form | 05-14 | 20'],
    [
      "I need to finish the report by end of the month, it'll take two hours",
      'Finish the report | 05-31 | 120',
    ],
    ['write report by 5pm tomorrow 2h', 'Write report | 05-12 17:00 | 120'],
    ['add a task to read chapters 2-4 by tomorrow', 'Read chapters 2-4 | 05-12'],
    ['put stamps on my to-do list', 'Stamps'],
    ['essay due next Friday at 5pm', 'Essay | 05-21 17:00'],
    ['remind me at 5 to call Mum', 'Call Mum | 05-11 17:00'],
    ['Friday remind me to call Jo', 'Call Jo | 05-14'],
    ['remind me 30 minutes before my meeting at 3pm', 'Meeting | 05-11 14:30'],
    ['remind me in 2 months to renew my visa', 'Renew my visa | 07-11'],
    ["remind me to prepare Monday's slides tomorrow", "Prepare Monday's slides | 05-12"],
    ['remind me to cancel the gym', 'Cancel the gym'],
    ['remind me to move the car at 4', 'Move the car | 05-11 16:00'],
    ['cancel the subscription by Friday', 'Cancel the subscription | 05-14'],
    ['book flights by end of the week', 'Book flights | 05-14'],
    ['chase the late payment on Monday', 'Chase the late payment | 05-17'],
    ['follow up with Jo in two weeks', 'Follow up with Jo | 05-25'],
    ['the deck is due end of day Friday', 'Deck | 05-14'],
    ['email Jo about the cancelled order tomorrow', 'Email Jo about the cancelled order | 05-12'],
    ['make the presentation by Friday', 'Make the presentation | 05-14'],
    ['finish the slides', 'Finish the slides'],
    ['pay rent on the 1st', 'Pay rent | 06-01'],
    ['todo: buy two tickets', 'Buy two tickets'],
  ]);
});

describe('the card', () => {
  it.each([
    [
      'weekly review on Friday at 4',
      'You said “weekly”, but I couldn’t make a repeat of that. Only this one will be saved.',
    ],
    [
      'gym Thursday and Friday at 6',
      'I heard more than one time, and I add one thing at a time. Only this will be saved.',
    ],
    ['call today at 8am', 'This time has already passed.'],
    ['call at 3pm their time', 'I read the time in your own time zone.'],
    [
      'lunch at 1 on my golf calendar',
      'I can’t add to a calendar called “golf”, so this goes on Daylark.',
    ],
    ['remind me to paint, 30 hours', 'An estimate can be 24 hours at most, so I left it out.'],
  ])('has a notice for "%s"', (text, notice) => {
    expect(resolveText(text).notices).toEqual([notice]);
  });

  it.each([
    'yoga at 6 twice a week',
    'yoga at 6 and repeat it',
    'board meeting every first Monday at 10',
    'remind me to stretch every 30 minutes',
    'remind me to file taxes every April',
  ])('says that "%s" is saved once', (text) => {
    expect(resolveText(text).notices).toContainEqual(
      expect.stringContaining('Only this one will be saved.'),
    );
  });

  it('names the calendar and the overlapping events, but not the adjacent ones', () => {
    expect(resolveText('call at 3:30').payload).toMatchObject({
      calendarName: 'Daylark',
      conflicts: [{ title: 'Design review' }],
    });
    expect(resolveText('call at 4').payload).toMatchObject({ conflicts: [] });
  });

  it('finds a Google account’s main calendar by the provider’s name', () => {
    const account = buildCalendarAccount({ provider: 'google', name: 'jo@example.com' });
    const calendar = buildCalendar({ accountId: account.id, name: account.name });
    const records = buildRecords({ calendarAccount: [account], calendar: [calendar] });
    expect(resolveText('lunch at 1 on my Google calendar', { records }).payload).toMatchObject({
      title: 'Lunch',
      calendarId: calendar.id,
    });
  });

  it('uses a calendar that the request names', () => {
    const calendar = buildCalendar({ name: 'Work' });
    const records = buildRecords({ calendar: [calendar] });
    expect(
      resolveText('put budget review on my work calendar at 2', { records }).payload,
    ).toMatchObject({ title: 'Budget review', calendarId: calendar.id });
  });
});
