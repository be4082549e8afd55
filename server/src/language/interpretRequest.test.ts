import { describe, expect, it } from 'vitest';

import { interpretReply } from './interpretReply.ts';
import { interpretRequest } from './interpretRequest.ts';

/** Monday 8 March. */
const USER_TIME = { now: Date.parse('2027-03-08T09:00:00Z'), timeZone: 'Europe/London' };

describe('interpretRequest', () => {
  it.each([
    [
      'um, please add lunch with Sam tomorrow at 1pm on my work calendar',
      {
        actionType: 'createEvent',
        title: 'Lunch with Sam',
        calendarName: 'work',
        when: { date: '2027-03-09', time: { minuteOfDay: 780, isExact: true } },
      },
    ],
    [
      'add "Cancel culture on Friday" tomorrow',
      {
        actionType: 'createEvent',
        title: 'Cancel culture on Friday',
        when: { date: '2027-03-09' },
      },
    ],
    [
      'remind me to cancel the gym by Friday',
      { actionType: 'createTask', title: 'Cancel the gym', when: { date: '2027-03-12' } },
    ],
    [
      'move the review from Thursday to Friday',
      {
        actionType: 'moveEvent',
        title: 'review',
        target: { date: '2027-03-11' },
        when: { date: '2027-03-12' },
      },
    ],
    [
      'Friday’s lunch is at 1pm, not 2',
      {
        actionType: 'moveEvent',
        target: { date: '2027-03-12', time: { minuteOfDay: 120 } },
        when: { time: { minuteOfDay: 780 } },
      },
    ],
    [
      'make my Friday appointment on Saturday at 3pm instead',
      { actionType: 'moveEvent', target: { date: '2027-03-12' }, when: { date: '2027-03-13' } },
    ],
    [
      'move the consulting to be on Tuesday',
      { actionType: 'moveEvent', when: { date: '2027-03-09' } },
    ],
    ['lunch needs to be at 1pm', { actionType: 'moveEvent', title: 'lunch' }],
    ['is there any way to move the review', { actionType: 'moveEvent', title: 'review' }],
    ['I need to meet Kim on Friday', { actionType: 'createEvent', title: 'Meet Kim' }],
    ['look for the soccer game', { actionType: 'query', title: 'soccer game' }],
    ['bring the review forward an hour', { actionType: 'moveEvent', shiftMin: -60 }],
    ['move the haircut to the day before', { title: 'haircut', shiftMin: -1440 }],
    ['move the haircut to Friday that week', { title: 'haircut', weekdayAnchor: 'sameWeek' }],
    [
      'move the desk to the garage',
      { actionType: 'moveEvent', fallbackTitle: 'Move the desk to the garage' },
    ],
    [
      'cancel the gym, but not Friday',
      { actionType: 'deleteEvent', title: 'gym', exclusions: [{ when: { date: '2027-03-12' } }] },
    ],
    ['delete the task Essay', { actionType: 'deleteEvent', title: 'Essay', topic: 'tasks' }],
    ['plan next week', { actionType: 'planWeek', when: { date: '2027-03-15' } }],
    ['when is my next lecture', { actionType: 'query', topic: 'event', position: 'next' }],
    ['am I free tomorrow', { actionType: 'query', topic: 'availability' }],
    ['I finished the essay', { actionType: 'query', topic: 'completion', title: 'essay' }],
    ['we’re running late', { topic: 'replan' }],
    ['send four slots to Dana', { topic: 'share', title: 'Dana', count: 4 }],
    ['gym 3x a week', { topic: 'goal', title: 'Gym', count: 3 }],
    ['remind me to water the plants twice a week', { actionType: 'createTask' }],
    ['don’t cancel the dentist', { topic: 'unsupported' }],
    ['Perfect, thanks. Now add choir on Friday', { actionType: 'createEvent', title: 'Choir' }],
    ['That went well! Delete the recital', { actionType: 'deleteEvent', title: 'recital' }],
    ['Great Gatsby screening on Friday', { title: 'Great Gatsby screening' }],
    ['Mark’s party on Friday', { title: "Mark's party" }],
    ['add 東京 trip with İpek on Friday', { title: '東京 trip with İpek' }],
    ['cancle the gym. I feel ill', { actionType: 'deleteEvent', title: 'gym' }],
    ['moev my lesson to Friday', { actionType: 'moveEvent', title: 'lesson' }],
    ['remote workshop on Friday', { actionType: 'createEvent', title: 'Remote workshop' }],
    [
      'make choir be from 6pm to 8pm',
      { target: {}, when: { time: { minuteOfDay: 1080 }, endTime: { minuteOfDay: 1200 } } },
    ],
    ['change the lesson to 45 minutes', { when: { durationMin: 45 } }],
    [
      'add a walk after my 2pm lecture at 4pm',
      { title: 'Walk after my 2pm lecture', when: { time: { minuteOfDay: 960 } } },
    ],
    [
      'move Friday’s lesson to Monday',
      { target: { date: '2027-03-12' }, when: { date: '2027-03-15' } },
    ],
    ['move next Thursday’s lesson to Friday', { when: { date: '2027-03-19' } }],
    ['move Tuesday’s lesson to Saturday', { when: { date: '2027-03-13' } }],
    [
      'move the lesson to Friday from Wednesday',
      { target: { date: '2027-03-10' }, when: { date: '2027-03-12' } },
    ],
    ['move the lesson to 4pm the next day', { shiftMin: 1440, when: { date: undefined } }],
    [
      'move the lesson that is supposed to start at 2pm to 4pm',
      { target: { time: { minuteOfDay: 840 } }, when: { time: { minuteOfDay: 960 } } },
    ],
    ['cancel the lesson because I am ill', { actionType: 'deleteEvent', title: 'lesson' }],
    ['add choir on the 18th starting at 6pm', { title: 'Choir', when: { date: '2027-03-18' } }],
    ['move choir to the 18th of the month', { when: { date: '2027-03-18' } }],
    ['book a lunch before 2pm', { actionType: 'createEvent' }],
    ['errands tomorrow from 2 to 4', { actionType: 'createEvent' }],
    ['I need a haircut on my calendar for Friday', { actionType: 'createEvent', title: 'Haircut' }],
  ])('reads "%s"', (text, expected) => {
    expect(interpretRequest(text, USER_TIME)).toMatchObject(expected);
  });

  it('takes no destination from the reason for a move', () => {
    expect(interpretRequest('move the lesson to 5pm, I’m busy tomorrow', USER_TIME).when).toEqual({
      time: { minuteOfDay: 1020, isExact: true },
    });
  });
});

describe('interpretReply', () => {
  it.each([
    ['No, make it 2pm', { form: 'phrase', title: '', when: { time: { minuteOfDay: 840 } } }],
    ['Friday works', { form: 'phrase', title: '', when: { date: '2027-03-12' } }],
    ['ten minutes earlier', { shiftMin: -10, when: { durationMin: undefined } }],
    ['the second one', { choiceIndex: 1 }],
    [
      'not Friday, the other one',
      { form: 'reference', exclusion: { when: { date: '2027-03-12' } } },
    ],
    ['call it Budget review', { form: 'name', title: 'Budget review' }],
    ['When is the dentist?', { form: 'request', request: { actionType: 'query' } }],
    ['no, never mind', { isCancellation: true }],
    ['Yes.', { isAffirmation: true, isCancellation: false }],
  ])('reads "%s"', (text, expected) => {
    expect(interpretReply(text, USER_TIME)).toMatchObject(expected);
  });
});
