import { describe, expect, it } from 'vitest';

import { buildInterval, buildTime } from '../../../test/builders.ts';
import { formatDate, toLocalDate, toWallTime } from '../../time/index.ts';
import { parseProposedTimes } from './parseProposedTimes.ts';

// Tuesday 11 May 2027, 09:00 in London.
const CONTEXT = { now: buildTime('09:00'), timeZone: 'Europe/London' };

function formatLocalTime(time: number) {
  return `${formatDate(toLocalDate(time, CONTEXT.timeZone)).slice(0, -4)} ${toWallTime(time, CONTEXT.timeZone)}`;
}

function readTimes(text: string, context = {}) {
  return parseProposedTimes(text, { ...CONTEXT, ...context })
    .times.map(({ start, end }) => [start, end].filter(Boolean).map(formatLocalTime).join('–'))
    .join(', ');
}

describe('parseProposedTimes', () => {
  it.each([
    ['tmrw?', 'Wed 12 00:00–Thu 13 00:00'],
    ['thurs 2ish', 'Thu 13 14:00'],
    ['after work?', 'Tue 11 17:00–Tue 11 21:00'],
    ['2nite at 8?', 'Tue 11 20:00'],
    ['drinks fri at 7?', 'Fri 14 19:00'],
    ['how’s 3pm?', 'Tue 11 15:00'],
    ['4ish', 'Tue 11 16:00'],
    ['is 3 ok?', 'Tue 11 15:00'],
    ['wed 2-4 or fri b4 11', 'Wed 12 14:00–Wed 12 16:00, Fri 14 00:00–Fri 14 11:00'],
    ['a week on Thursday at 10?', 'Thu 20 10:00'],
    ['the week after next?', 'Mon 24 00:00–Sat 29 00:00'],
    ['wensday or thrusday at 10?', 'Wed 12 10:00, Thu 13 10:00'],
    ['tues is bad for me wed works', 'Wed 12 00:00–Thu 13 00:00'],
    ['thurs no good fri ok', 'Fri 14 00:00–Sat 15 00:00'],
    ['i finish at 5 so 530 works', 'Tue 11 17:30'],
    ['can u do 4.30 tmrw', 'Wed 12 16:30'],
    ['sat arvo?', 'Sat 15 12:00–Sat 15 17:00'],
    ['how abt 3 tml', 'Wed 12 15:00'],
    ['tmrrw ard 4pm?', 'Wed 12 16:00'],
    ['u free dis sat', 'Sat 15 00:00–Sun 16 00:00'],
    ['sat cant, sun can', 'Sun 16 00:00–Mon 17 00:00'],
    ['cant tonight tmrw?', 'Wed 12 00:00–Thu 13 00:00'],
    ['dinner 730 ?', 'Tue 11 19:30'],
    ['Hmm. 415 tmr?', 'Wed 12 16:15'],
    ['lnch on frday?', 'Fri 14 12:00–Fri 14 13:30'],
    ['thursd mornign?', 'Thu 13 08:00–Thu 13 12:00'],
    ['Meet Frida at the diner on Saterday?', 'Sat 15 00:00–Sun 16 00:00'],
  ])('reads the shorthand %j', (text, expected) => {
    expect(readTimes(text)).toBe(expected);
  });

  it.each([
    ['Wed or Thu at 4pm?', 'Wed 12 16:00, Thu 13 16:00'],
    ['3 or 4 on Friday?', 'Fri 14 15:00, Fri 14 16:00'],
    ['Wed at 10, 11 or 2?', 'Wed 12 10:00, Wed 12 11:00, Wed 12 14:00'],
    ['Friday morning is fine. How about 9:30?', 'Fri 14 09:30'],
    ['Next week is good. Mon or Wed at 10?', 'Mon 17 10:00, Wed 19 10:00'],
    ['May 20 or 21 at noon?', 'Thu 20 12:00, Fri 21 12:00'],
    ['Thursday or Friday next week at 9?', 'Thu 20 09:00, Fri 21 09:00'],
    ['The 20th works, at 10 a.m. Eastern', 'Thu 20 15:00'],
    ['Wed or Thu at 12 or 1?', 'Wed 12 12:00, Wed 12 13:00, Thu 13 12:00, Thu 13 13:00'],
    ['Today or tomorrow morning?', 'Tue 11 00:00–Wed 12 00:00, Wed 12 08:00–Wed 12 12:00'],
    ['Friday works. Kick-off around 6pm at the club.', 'Fri 14 18:00'],
    ['I can do Wed at 9, Thu at 4 over the phone', 'Wed 12 09:00, Thu 13 16:00'],
    ['The week of the 17th suits me. Wed at 2?', 'Wed 19 14:00'],
    ['Does Thursday (20th) work?', 'Thu 20 00:00–Fri 21 00:00'],
    ['Thur. late afternoon?', 'Thu 13 12:00–Thu 13 17:00'],
    ['Friday (AM) is best', 'Fri 14 08:00–Fri 14 12:00'],
    ['I’m in meetings until 3 tomorrow, but free after that', 'Wed 12 15:00–Thu 13 00:00'],
    ['I’ll be in Leeds on Friday, so let’s meet', 'Fri 14 00:00–Sat 15 00:00'],
    [
      'Wed, Thu a.m. or Fri?',
      'Wed 12 00:00–Thu 13 00:00, Thu 13 08:00–Thu 13 12:00, Fri 14 00:00–Sat 15 00:00',
    ],
    ['2 or 3 on Wed or Thu?', 'Wed 12 14:00, Wed 12 15:00, Thu 13 14:00, Thu 13 15:00'],
    ['Wed at 9, 2 or 3 on Fri?', 'Wed 12 09:00, Fri 14 14:00, Fri 14 15:00'],
    ['Fri 7 or 8pm?', 'Fri 14 19:00, Fri 14 20:00'],
    ['Wed after 10 and before 2?', 'Wed 12 10:00–Wed 12 14:00'],
    ['June 8 or the 10th at 9?', 'Tue 8 09:00, Thu 10 09:00'],
    ['Friday or the following Wednesday at 9?', 'Fri 14 09:00, Wed 19 09:00'],
    ['Coffee Wed or lunch Thu?', 'Wed 12 00:00–Thu 13 00:00, Thu 13 12:00–Thu 13 13:30'],
    ['Could we move tomorrow’s call to 5?', 'Wed 12 17:00'],
    ['Can we do 3 instead of 2 tomorrow?', 'Wed 12 15:00'],
    ['Wed at 2? Otherwise Fri at 9.', 'Wed 12 14:00, Fri 14 09:00'],
    ['May 18, May 25 or June 1 at 9?', 'Tue 18 09:00, Tue 25 09:00, Tue 1 09:00'],
    ['Wednesday, May 19, or Thursday, May 20, at 2?', 'Wed 19 14:00, Thu 20 14:00'],
    ['Tuesday, May 25 at 9 is best. Thursday at 9 also works.', 'Tue 25 09:00, Thu 27 09:00'],
    ['Thursdays at 4 work for us', 'Thu 13 16:00'],
    [
      'Could we move lunch from Wednesday to either Thu or Fri?',
      'Thu 13 12:00–Thu 13 13:30, Fri 14 12:00–Fri 14 13:30',
    ],
    ['Fancy lunch? How about Friday?', 'Fri 14 12:00–Fri 14 13:30'],
    ['I can do:\n- Wed 2pm\n- Thu 11am', 'Wed 12 14:00, Thu 13 11:00'],
    ['18/5 or 20 at 2pm?', 'Tue 18 14:00, Thu 20 14:00'],
    ['18/5, 2 or 3?', 'Tue 18 14:00, Tue 18 15:00'],
    ['Are you free Wednesday for the call at 3?', 'Wed 12 15:00'],
    ['I’m free Wed. - Fri.', 'Wed 12 00:00–Sat 15 00:00'],
    ['How about the week of the 19th?', 'Mon 17 00:00–Sat 22 00:00'],
    ['Wed except 2-3, and Thursday at 9', 'Wed 12 00:00–Thu 13 00:00, Thu 13 09:00'],
  ])('shares a day or an hour along %j', (text, expected) => {
    expect(readTimes(text)).toBe(expected);
  });

  it.each([
    ['Can’t do Wednesday, but Thursday at 3 works.', 'Thu 13 15:00'],
    ['Can we move our Wednesday call to Friday at 4?', 'Fri 14 16:00'],
    ['I’m busy until 3 tomorrow, how about 4?', 'Wed 12 16:00'],
    ['Friday at 2?\n\nOn Mon, 10 May 2027 at 16:02, Alex wrote:\n> Thursday at 3?', 'Fri 14 14:00'],
    ['Thursday at 3 would be better than Wednesday', 'Thu 13 15:00'],
    ['I can’t meet until 3 tomorrow', 'Wed 12 15:00–Thu 13 00:00'],
    ['Could we move it from 2 to 3pm?', 'Tue 11 15:00'],
    ['Next week, except Wednesday?', 'Mon 17 00:00–Wed 19 00:00, Thu 20 00:00–Sat 22 00:00'],
    ['Friday at 2 works (though I can’t stay long)', 'Fri 14 14:00'],
    ['Not Thursday, she will be at a trade fair from Wednesday', ''],
    ['Let’s talk tonight. Maya has a 6pm rehearsal.', 'Tue 11 17:00–Tue 11 21:00'],
    ['Can we meet Wednesday to prepare for the pitch on Friday?', 'Wed 12 00:00–Thu 13 00:00'],
    ['Dentist at noon. Can we do Thursday?', 'Thu 13 00:00–Fri 14 00:00'],
    ['Any day next week save Monday', 'Tue 18 00:00–Sat 22 00:00'],
    ['Any day but Friday next week works', 'Mon 17 00:00–Fri 21 00:00'],
    [
      'Any morning this week except Wed or Fri works',
      'Tue 11 08:00–Tue 11 12:00, Thu 13 08:00–Thu 13 12:00',
    ],
    ['I can’t do:\n- Wed\n- Thu\nHow about Fri at 9?', 'Fri 14 09:00'],
    ['Neither Wed nor Thu works. Fri at 9 does.', 'Fri 14 09:00'],
    ['If you aren’t busy Friday at 4, let’s meet', 'Fri 14 16:00'],
    ['I fly to Oslo on Wednesday. Is Friday at 2 OK?', 'Fri 14 14:00'],
    ['My train leaves on Friday at 6.', ''],
    ['Could you send me the slides tomorrow?', ''],
    ['I sent the 3 files this morning.', ''],
    ['Thanks, see you soon!', ''],
    ['Thanks for the ride on Sunday- can we talk at 4 today?', 'Tue 11 16:00'],
    ['Is Wed at 9 free to start planning for the visit next week?', 'Wed 12 09:00'],
    ['Have a great trip tomorrow!', ''],
    ['The report is available today', ''],
    ['I can give the landlord’s agent a quote by Friday afternoon', ''],
    ['I can give him a call tomorrow. Is Friday at 2 OK?', 'Fri 14 14:00'],
    ['Let’s do lunch sometime', ''],
    ['Call me at 1-800-555-0142', ''],
  ])('leaves out the times that %j refuses or only mentions', (text, expected) => {
    expect(readTimes(text)).toBe(expected);
  });

  it.each([
    ['Put me down for the 4:15 slot on Thursday', 'Thu 13 16:15'],
    ['We’re going bowling Friday at 6pm. You in?', 'Fri 14 18:00'],
    ['I have a gig on Friday at 9pm. Can you come?', 'Fri 14 21:00'],
    ['Got any lunch plans tomorrow?', 'Wed 12 12:00–Wed 12 13:30'],
    ['I wondered whether you were around at 4', 'Tue 11 16:00'],
    ['I suggest a call at 4 to make sure that we agree', 'Tue 11 16:00'],
  ])('reads the indirect invitation %j', (text, expected) => {
    expect(readTimes(text)).toBe(expected);
  });

  it('applies a stated zone to the whole message, and reports spans and refusals', () => {
    const text = 'Could you do 45 minutes Wed 9am ET, or Thursday morning? Not Friday.';
    const reading = parseProposedTimes(text, CONTEXT);
    expect(readTimes(text)).toBe('Wed 12 14:00, Thu 13 13:00–Thu 13 17:00');
    expect(reading.times.map(({ span }) => text.slice(span.start, span.end))).toEqual([
      'Wed 9am ET',
      'Thursday morning',
    ]);
    expect(reading).toMatchObject({
      timeZone: 'America/New_York',
      durationMin: 45,
      refusedIntervals: [
        { start: buildTime('05:00', '2027-05-14'), end: buildTime('05:00', '2027-05-15') },
      ],
    });
  });

  it.each([
    ['Thursday at 9', 'Thu 13 14:00'],
    ['Thursday at 9 your time', 'Thu 13 09:00'],
    ['Thursday 9am PT / 12pm ET', 'Thu 13 17:00'],
  ])('reads %j from a sender in New York', (text, expected) => {
    expect(readTimes(text, { senderTimeZone: 'America/New_York' })).toBe(expected);
  });

  it.each([
    ['Does 9 Eastern work on Thursday?', 'Thu 13 14:00'],
    ['Thursday 11pm (8am Friday Sydney)?', 'Thu 13 23:00'],
    ['Thursday at 9am ET, which is 2pm for you?', 'Thu 13 14:00'],
    ['Thursday 9am (Chicago), which is 4pm (Paris)?', 'Thu 13 15:00'],
    ['Tomorrow (Thursday) at 3?', 'Thu 13 15:00'],
  ])('reads %j as one time', (text, expected) => {
    expect(readTimes(text)).toBe(expected);
  });

  it('keeps the user’s midnight for a sender in a nearby zone', () => {
    expect(readTimes('I’m free all day Wednesday, and Thursday to 3pm CET')).toBe(
      'Wed 12 00:00–Thu 13 00:00, Thu 13 00:00–Thu 13 14:00',
    );
  });

  it('moves a time that has passed today to its next occurrence', () => {
    const context = { now: buildTime('15:00') };
    expect(readTimes('Tuesday morning?', context)).toBe('Tue 18 08:00–Tue 18 12:00');
    expect(readTimes('How about 11?', context)).toBe('Wed 12 11:00');
  });

  it.each([
    ['the second one', 'Thu 20 15:00–Thu 20 15:30'],
    ['Option 1 please', 'Wed 19 10:00–Wed 19 10:30'],
    ['Not the first one, but the last works', 'Thu 20 15:00–Thu 20 15:30'],
    ['Thursday works', 'Thu 20 00:00–Fri 21 00:00'],
    ['10 is good', 'Wed 19 10:00'],
    ['Either works!', 'Wed 19 10:00–Wed 19 10:30, Thu 20 15:00–Thu 20 15:30'],
  ])('reads %j against an offer for next week', (text, expected) => {
    const offeredLines = [
      buildInterval('10:00-10:30', '2027-05-19'),
      buildInterval('15:00-15:30', '2027-05-20'),
    ];
    expect(readTimes(text, { offeredLines })).toBe(expected);
  });
});
