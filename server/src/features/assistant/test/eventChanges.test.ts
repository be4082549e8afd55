import { describe, expect, it } from 'vitest';

import { buildCalendar, buildRecords } from '../../../../../core/test/builders.ts';
import { buildMayEvent, describeResolution, listChoiceLabels, resolveText } from './sampleWeek.ts';

describe('moves', () => {
  it.each([
    ['Move my 3pm to 4', 'Design review | 05-11 16:00 to 17:00'],
    ['Move my three pm to for.', 'Design review | 05-11 16:00 to 17:00'],
    ['move my 3 to 4', 'Design review | 05-11 16:00 to 17:00'],
    ["change my 3 o'clock to 5", 'Design review | 05-11 17:00 to 18:00'],
    ['move my 3pm to 4, no, 5', 'Design review | 05-11 17:00 to 18:00'],
    ['move my 3pm to 4-6', 'Design review | 05-11 16:00 to 18:00'],
    ['move my 3pm to 8am', 'Design review | 05-12 08:00 to 09:00'],
    ['move my 3pm to tomorrow', 'Design review | 05-12 15:00 to 16:00'],
    ['move my 3pm to Tuesday', 'Design review | 05-18 15:00 to 16:00'],
    ['make my 3pm an hour later', 'Design review | 05-11 16:00 to 17:00'],
    ['move the design review from 3 to 4:30', 'Design review | 05-11 16:30 to 17:30'],
    ['push the dentist back half an hour', 'Dentist | 05-13 14:30 to 15:00'],
    ['bring the dentist forward an hour', 'Dentist | 05-13 13:00 to 13:30'],
    ['move the dentist up 30 minutes', 'Dentist | 05-13 13:30 to 14:00'],
    ['postpone the dentist by a week', 'Dentist | 05-20 14:00 to 14:30'],
    ['move the dentist to next week', 'Dentist | 05-20 14:00 to 14:30'],
    ['move the dentist to the 20th', 'Dentist | 05-20 14:00 to 14:30'],
    ['move the dentist from Thursday to Friday at 9', 'Dentist | 05-14 09:00 to 09:30'],
    ['the dentist has been moved to 4', 'Dentist | 05-13 16:00 to 16:30'],
    ['move the dentst to 3', 'Dentist | 05-13 15:00 to 15:30'],
    ['reschedule lunch with Sam for Monday at 1', 'Lunch with Sam | 05-17 13:00 to 14:00'],
    ["move tomorrow's stand up to 10", 'Stand-up | 05-12 10:00 to 10:15'],
    ['can we push my next meeting by 15 minutes', 'Stand-up | 05-11 09:45 to 10:00'],
    ['move dinner with Zoe to 8', 'Dinner with Zoë | 05-15 20:00 to 22:00'],
    ['move my one on one with Priya 15 minutes earlier', '1:1 with Priya | 05-12 10:45 to 11:15'],
    ['move the offsite to June 7', 'Offsite | 06-07 to 06-09'],
    ['Priya wants to move our 1:1 to Thursday at 9', '1:1 with Priya | 05-13 09:00 to 09:30'],
    ['Jo wants to move the offsite', 'Which day?'],
    ['I finished the report. Move the dentist to 4', 'Dentist | 05-13 16:00 to 16:30'],
    ['Sam moved lunch to 1', 'Lunch with Sam | 05-14 13:00 to 14:00'],
    ['the dentist is now at 4', 'Dentist | 05-13 16:00 to 16:30'],
    ['the design review is running 20 minutes late', 'Design review | 05-11 15:20 to 16:20'],
    ['can we do the review at 4 instead', 'Design review | 05-11 16:00 to 17:00'],
    ['swap the dentist to 3', 'Dentist | 05-13 15:00 to 15:30'],
    ['make the dentist 4pm', 'Dentist | 05-13 16:00 to 16:30'],
    ['make my 3pm 90 minutes', 'Design review | 05-11 15:00 to 16:30'],
    ['reschedule the dentist to the same time Friday', 'Dentist | 05-14 14:00 to 14:30'],
    ['make the dentist at 4 instead of 2', 'Dentist | 05-13 16:00 to 16:30'],
    ['the dentist is on Friday, not Thursday', 'Dentist | 05-14 14:00 to 14:30'],
    ['cancel the dentist and move it to Friday', 'Dentist | 05-14 14:00 to 14:30'],
    ['change my dentist appointment', 'When should I move “Dentist” to?'],
    ['move the dentist', 'When should I move “Dentist” to?'],
    ['move the dentist to tomorrow morning', 'When should I move “Dentist” to?'],
    ['move the dentist to 2', '“Dentist” is already at that time.'],
  ])('reads "%s" as %s', (text, expected) => {
    const resolution = resolveText(text);
    expect([resolution.actionType, describeResolution(resolution)]).toEqual([
      'moveEvent',
      expected,
    ]);
  });

  it('shows the times before the move, and conflicts other than the event itself', () => {
    expect(resolveText('move my 3pm to 3:30').payload).toMatchObject({
      before: { start: '2027-05-11T14:00:00.000Z', end: '2027-05-11T15:00:00.000Z' },
      conflicts: [],
    });
    expect(resolveText('move my 3pm to Thursday at 2').payload).toMatchObject({
      conflicts: [{ title: 'Dentist' }],
    });
  });
});

describe('deletions', () => {
  it.each([
    ['cancel tomorrow’s stand-up', 'Stand-up | 05-12 09:30 to 09:45'],
    ['cancel tomorrows standup', 'Stand-up | 05-12 09:30 to 09:45'],
    ['cancel my 3pm', 'Design review | 05-11 15:00 to 16:00'],
    ['the design review is cancelled', 'Design review | 05-11 15:00 to 16:00'],
    ['Priya cancelled', '1:1 with Priya | 05-12 11:00 to 11:30'],
    ["dentist's cancelled this week", 'Dentist | 05-13 14:00 to 14:30'],
    ['no stand-up tomorrow', 'Stand-up | 05-12 09:30 to 09:45'],
    ["I'm skipping the design review", 'Design review | 05-11 15:00 to 16:00'],
    ['delete the dentist appointment', 'Dentist | 05-13 14:00 to 14:30'],
    ["I can't make the dentist", 'Dentist | 05-13 14:00 to 14:30'],
    ["I won't be at the dentist", 'Dentist | 05-13 14:00 to 14:30'],
    ['get the dentist off the calendar', 'Dentist | 05-13 14:00 to 14:30'],
    ['I would like the lunch removed', 'Lunch with Sam | 05-14 12:30 to 13:30'],
    ['look up the dentist and cancel it', 'Dentist | 05-13 14:00 to 14:30'],
    ['take lunch with Sam off my calendar', 'Lunch with Sam | 05-14 12:30 to 13:30'],
    ['get rid of my last meeting tomorrow', '1:1 with Priya | 05-12 11:00 to 11:30'],
  ])('reads "%s" as %s', (text, expected) => {
    const resolution = resolveText(text);
    expect([resolution.actionType, describeResolution(resolution)]).toEqual([
      'deleteEvent',
      expected,
    ]);
  });
});

describe('event selection', () => {
  it.each([
    ['cancel the stand-up', ['Stand-up · Today, 09:30–09:45', 'Stand-up · Tomorrow, 09:30–09:45']],
    ['cancel lunch with Alex', ['Lunch with Sam · Fri 14 May, 12:30–13:30']],
    ['cancel the launch', ['Lunch with Sam · Fri 14 May, 12:30–13:30']],
    ['cancel the dentist tomorrow', ['Dentist · Thu 13 May, 14:00–14:30']],
    ['cancel the dentist on February 30', ['Dentist · Thu 13 May, 14:00–14:30']],
    ['cancel my appointment on Friday the 13th', ['Dentist · Thu 13 May, 14:00–14:30']],
    ['cancel my meeting on Thursday', ['Dentist · Thu 13 May, 14:00–14:30']],
    ['move my 2pm to 4', ['Dentist · Thu 13 May, 14:00–14:30']],
    [
      'clear my calendar tomorrow',
      ['Stand-up · Tomorrow, 09:30–09:45', '1:1 with Priya · Tomorrow, 11:00–11:30'],
    ],
  ])('asks instead of guessing for "%s"', (text, expectedLabels) => {
    const resolution = resolveText(text);
    expect(resolution.payload).toEqual({});
    expect(listChoiceLabels(resolution)).toEqual(expectedLabels);
  });

  it('asks when two events start at the named time', () => {
    const records = buildRecords({
      event: [
        buildMayEvent('Budget', 11, '15:00-16:00'),
        buildMayEvent('Hiring', 11, '15:00-15:30'),
      ],
    });
    expect(listChoiceLabels(resolveText('move my 3pm to 4', { records }))).toHaveLength(2);
    expect(listChoiceLabels(resolveText('cancel my next meeting', { records }))).toHaveLength(2);
  });

  it('does not read a word of the title as a position', () => {
    const event = [12, 13].map((day) => buildMayEvent('First aid course', day, '10:00-11:00'));
    const resolution = resolveText('cancel the first aid course', {
      records: buildRecords({ event }),
    });
    expect(listChoiceLabels(resolution)).toHaveLength(2);
  });

  it('fails when the calendar is empty', () => {
    expect(resolveText('cancel my 3pm', { records: buildRecords() }).message).toBe(
      'I couldn’t find that event on your calendar.',
    );
  });

  it('refuses an event on a read-only calendar', () => {
    const calendar = buildCalendar({ name: 'School', writable: false });
    const event = { ...buildMayEvent('Exam', 12, '10:00-12:00'), calendarId: calendar.id };
    const records = buildRecords({ calendar: [calendar], event: [event] });
    expect(resolveText('cancel the exam', { records }).message).toBe(
      '“Exam” on School can’t be changed from Daylark.',
    );
  });

  it('says that only the organizer can change an invitation', () => {
    const event = {
      ...buildMayEvent('Retro', 12, '10:00-11:00'),
      readOnlyReason: 'notOrganizer' as const,
    };
    expect(
      resolveText('move the retro to 4', { records: buildRecords({ event: [event] }) }).message,
    ).toBe('Someone else organises “Retro”, so only they can change it.');
  });

  it('says that attendees are told and that a series keeps its other occurrences', () => {
    const event = {
      ...buildMayEvent('Retro', 12, '10:00-11:00'),
      hasAttendees: true,
      isRecurring: true,
    };
    expect(
      resolveText('cancel the retro', { records: buildRecords({ event: [event] }) }).notices,
    ).toEqual([
      'Only this occurrence changes, not the ones on other days.',
      'The other attendees will be told.',
    ]);
  });
});
