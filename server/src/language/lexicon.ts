import { listPhrases } from '@daylark/core';

function addPlural(noun: string): string[] {
  return [`${noun}s`, noun];
}

export const PUNCTUATION = [...',.;:!?-'];
export const ARTICLES = ['a', 'an'];
export const INDEFINITE_DETERMINERS = listPhrases('a, an, another, some, new');
export const DEFINITE_DETERMINERS = listPhrases('the, my, our, that');
export const PRONOUNS = listPhrases('it, that, this, them');
export const FUNCTION_WORDS = listPhrases(`
  a, an, the, my, our, this, that, i, we, me, it, there, is, to, for, of, about, on, at, in, with`);
export const QUESTION_WORDS = listPhrases('what, when, where, which, whom, who, why, how');

export const CREATE_VERBS = listPhrases(`
  add, add in, create, schedule, book, book in, set up, setup, set aside, set, put, put in, put down, make,
  arrange, organize, organise, plan, block, block out, block off, pencil, pencil in, reserve, mark,
  mark down, enter, insert, include, save, save the date, note, note down, jot down, write down, pop,
  slot in, fit in, squeeze in, log, hold, place, input`);

export const DELETE_VERBS = listPhrases(`
  delete, deleting, remove, removing, cancel, canceling, cancelling, erase, unschedule, unbook, call off,
  get rid of, scrap, discard, eliminate`);

/** These delete only when their object is on a calendar: compare "clear the garage". */
export const WEAK_DELETE_VERBS = listPhrases(`
  clear, clear out, clear off, clear up, wipe, wipe out, clean, clean out, clean up, empty, drop, skip,
  ditch, kill, scratch, strike, trash, forget, forget about, free up, reset, dismiss, axe, nix, bin,
  take off, take out, take away, cross off, cross out, turn off, stop, undo, purge, disable, abort,
  disregard, unmark, decline, scrub, throw out, throw away, do away with`);

export const MOVE_VERBS = listPhrases(`
  move, moving, reschedule, rescheduling, rearrange, rebook, push, postpone, delay, shift, bump,
  defer, put off`);

/** These move only given a new time or an event: compare "change the oil". */
export const CHANGE_VERBS = listPhrases(`
  change, changing, switch, swap, slide, update, adjust, modify, alter, edit, amend, make a change to`);

/** These move only given a direction. */
export const WEAK_MOVE_VERBS = [...CHANGE_VERBS, ...listPhrases('bring, pull, put')];

export const COMMAND_VERBS = [
  ...CREATE_VERBS,
  ...DELETE_VERBS,
  ...WEAK_DELETE_VERBS,
  ...MOVE_VERBS,
  ...WEAK_MOVE_VERBS,
];

/** These open with a command verb and are no command. */
export const FALSE_COMMANDS = listPhrases(`
  book club, place order, place an order, push up, push ups, drop off, drop by, drop in, move house, moving house, move day,
  moving day, move at, shift at, move from, shift from`);

export const REMIND_VERBS = listPhrases('remind, alert, notify, ping, nudge, warn');
export const ATTENDING_VERBS = listPhrases('meet, attend, go, spend, be at');
export const HAPPEN_VERBS = listPhrases('be, start, begin, happen, occur, take place');

/** Someone else asks for a change: "Jo wants to move the call". */
export const REPORTED_WISHES = listPhrases('wants to, needs to, has to, asked to, asked me to');

/** These precede the time to which something has changed: "the call is now at 4". */
export const NEW_TIME_LEAD_INS = listPhrases(`
  's now, is now, are now, 's now due, is now due, now starts, now due, needs to be, need to be, has to be,
  should be, will now be, is actually, is actually going to be, is now going to be, will actually be,
  needs to start, has to start, should start, will now start`);

export const CHORE_VERBS = listPhrases(`
  buy, get, pick up, drop off, collect, pay, send, submit, finish, complete, write, read, review,
  call, phone, ring, email, e-mail, reply, renew, return, clean, clear, tidy, wash, fix, repair, prepare,
  study, print, sign, file, post, mail, pack, water, feed, take, do, check, change, update, order,
  follow up, fill in, fill out, bring, empty, mow, practice, practise, revise, draft, research, chase,
  work on, start the, start on, apply, ask, proofread, upload, hand in, turn in`);

/** These chores can also describe an occasion: "invoice review", "edit session". */
export const WEAK_CHORE_VERBS = listPhrases('invoice, register, text, message, edit');

export const PAST_CHORE_VERBS = listPhrases(`
  finished, completed, wrapped up, bought, picked up, dropped off, collected, paid, sent, submitted,
  handed in, turned in, wrote, written, reviewed, called, phoned, rang, emailed, e-mailed, texted, messaged,
  replied, renewed, returned, cleaned, tidied, washed, fixed, repaired, prepared, studied, printed,
  signed, filed, posted, mailed, packed, watered, fed, ordered, followed up, filled in, filled out,
  practiced, practised, revised, drafted, chased, invoiced, applied, registered, edited, uploaded,
  delivered, dealt with, took care of`);

/** Starting one of these is an occasion, unlike "start the essay". */
export const COMMITMENT_NOUNS = listPhrases(`
  job, role, position, internship, placement, apprenticeship, contract, course, degree, programme,
  term, semester, season, shift, class, holiday, vacation, trip`);

export const CALENDAR_NOUNS = listPhrases(`
  calendars, calendar, schedules, schedule, agenda, diary, planner, itinerary, timetable`);

/** Nouns that stand for any calendar entry. */
export const ENTRY_NOUNS = [
  ...listPhrases(
    'event, meeting, appointment, reminder, plan, booking, engagement, commitment',
  ).flatMap(addPlural),
  ...listPhrases('entry, entries, activity, activities'),
];

export const OCCASION_NOUNS = listPhrases(`
  breakfast, brunch, lunch, dinner, supper, coffee, drinks, party, birthday, anniversary, wedding,
  interview, standup, stand-up, stand up, sync, catchup, catch-up, catch up, class, lesson, lecture,
  exam, workshop, conference, session, practice, rehearsal, dentist, doctor, haircut, gym, workout,
  yoga, flight, trip, concert, holiday, vacation, date, game, demo, presentation, call, review,
  visit, kickoff, kick-off, seminar, tutorial, reservation, gathering, reunion, picnic, barbecue, bbq,
  funeral, ceremony, recital, festival, tournament, competition, retreat, webinar, checkup, movie`);

export const EVENT_NOUNS = [...ENTRY_NOUNS, ...OCCASION_NOUNS];

export const TASK_NOUNS = [
  ...listPhrases("to-do's, todo's, to do's, to dos, checklist, to do list, to do item"),
  ...listPhrases('task, to-do, todo, chore, errand, deadline').flatMap(addPlural),
];

export const REMINDER_NOUNS = [
  ...listPhrases('reminder, alert, notification').flatMap(addPlural),
  ...listPhrases('heads up, heads-up, warning'),
];

export const PLANNER_NOUNS = [...CALENDAR_NOUNS, ...ENTRY_NOUNS, ...TASK_NOUNS, 'lists', 'list'];
