import {
  filterMentions,
  isPrecededBy,
  type Mention,
  readTimeSpec,
  type Utterance,
} from '@daylark/core';

import type { Interpretation } from './interpretation.ts';
import { NEW_TIME_LEAD_IN } from './lexicon.ts';

const EARLIER_PATTERN =
  /\b(?:earlier|sooner|early$)\b|^(?!push).*(?:\bforward\b|(?<!stand|catch|check|follow|meet) up\b)|^(?:bring|pull)\b/i;

const DESTINATION_LEAD_IN = `(?:to|until|into)(?: (?:start at|be at|(?:the )?same time(?: on)?|sometime))?|${NEW_TIME_LEAD_IN}`;
/** No preposition marks the new time or length in "make my 3pm 90 minutes". */
const UNMARKED_DESTINATION_PATTERN = /^(?:make|\w+ we (?:do|have))\b(?!.*\b(?:earlier|later)$)/i;

/** "Back" is later and "forward" is earlier, except in "push forward". */
export function readShiftMin({ text, mentions }: Utterance): number | undefined {
  // In "my 30 minute call" the duration describes the event.
  const shift = filterMentions(mentions, 'duration').findLast(({ end }) =>
    /^(?:$|,| (?:earlier|early|sooner|later?|back|forward|ahead|today|tomorrow|on)\b)/i.test(
      text.slice(end),
    ),
  );
  return shift && (EARLIER_PATTERN.test(text) ? -shift.durationMin : shift.durationMin);
}

/** The first mention of the new time. */
function findDestination({ text, mentions }: Utterance): Mention | undefined {
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const destination =
    points.find((mention) => isPrecededBy(text, mention, DESTINATION_LEAD_IN)) ??
    points.findLast((mention) => isPrecededBy(text, mention, 'for'));
  if (destination || !UNMARKED_DESTINATION_PATTERN.test(text)) return destination;
  return mentions.find((mention) => !isPrecededBy(text, mention, '(?:make|do|have) \\w+'));
}

/** Divides the times in a move between the event as it is and its destination. */
export function readMove(
  utterance: Utterance,
): Pick<Interpretation, 'target' | 'when' | 'shiftMin'> {
  const { text, mentions } = utterance;
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const destination = findDestination(utterance);
  const splitIndex = destination?.start ?? text.length;
  const target = readTimeSpec({
    ...utterance,
    mentions: points.filter(({ start }) => start < splitIndex),
  }).spec;
  if (!destination) return { target, when: {}, shiftMin: readShiftMin(utterance) };
  const when = readTimeSpec({
    ...utterance,
    mentions: mentions.filter(({ start }) => start >= splitIndex),
  }).spec;
  return { target, when };
}
