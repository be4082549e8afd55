import { readTaskInput } from './parseTaskInput.ts';
import { parseProposedTimes } from './proposals/parseProposedTimes.ts';
import type { UserTime } from './timeSpec.ts';

/** Between them these lines run the patterns of dates, times, zones, lengths and repeats. */
const SAMPLE_LINES = [
  'Read 3 pages due on Fri 5 May at 5pm ET for 2h',
  'Run every Mon and Wed from four to 5 until the end of next month',
  'Plan',
  'Call Jo at half past 3 Paris time for 45 min',
  'Call tomorrow morning by 3/4 in two weeks',
];

/** An engine compiles each pattern on its first use. This does so ahead of the first keystroke. */
export function warmTaskReader(userTime: UserTime): void {
  for (const line of SAMPLE_LINES) readTaskInput(line, userTime);
}

/** Likewise, ahead of the first pasted message. */
export function warmMessageReader(userTime: UserTime): void {
  for (const line of SAMPLE_LINES) parseProposedTimes(`Could we meet? ${line}, or not?`, userTime);
}
