import type { Interpretation } from './interpretation.ts';
import { readTimeSpec } from './readTimeSpec.ts';
import { filterMentions, isPrecededBy, type Utterance } from './utterance.ts';

const EARLIER_PATTERN =
  /\b(?:earlier|sooner)\b|^(?!push).*(?:\bforward\b|(?<!stand|catch|check|follow|meet) up\b)|^(?:bring|pull)\b/i;

/** "Back" is later and "forward" is earlier, except in "push forward". */
export function readShiftMin({ text, mentions }: Utterance): number | undefined {
  // In "my 30 minute call" the duration describes the event.
  const shift = filterMentions(mentions, 'duration').findLast(({ end }) =>
    /^(?:$|,| (?:earlier|sooner|later|back|forward|ahead|today|tomorrow|on)\b)/i.test(
      text.slice(end),
    ),
  );
  return shift && (EARLIER_PATTERN.test(text) ? -shift.durationMin : shift.durationMin);
}

/** Divides the times in a move between the event as it is and its destination. */
export function readMove(
  utterance: Utterance,
): Pick<Interpretation, 'target' | 'when' | 'shiftMin'> {
  const { text, mentions } = utterance;
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const destination =
    points.find((mention) =>
      isPrecededBy(
        text,
        mention,
        '(?:to|until|into)(?: (?:start at|be at|(?:the )?same time(?: on)?|sometime))?',
      ),
    ) ?? points.findLast((mention) => isPrecededBy(text, mention, 'for'));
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
