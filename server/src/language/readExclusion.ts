import { maskSpans, readTimeSpec, type Utterance } from '@daylark/core';

import type { EventExclusion } from './interpretation.ts';
import { omitWords, parseUtterance } from './parseUtterance.ts';
import { readEventDescription } from './readEventDescription.ts';

const NEGATION_PATTERN =
  /(?:^|, |,? but |(?<=one|day|\d) )not (.+?)(?:,| but\b|(?= the other)|$)|,? except (.+)/i;

/** Splits "not Friday, the other one" into what it rules out and the remaining words. */
export function readExclusion(utterance: Utterance): {
  exclusion?: EventExclusion;
  remainder: Utterance;
} {
  const match = NEGATION_PATTERN.exec(utterance.text);
  if (!match) return { remainder: utterance };
  const negated = parseUtterance(match[1] ?? match[2] ?? '', utterance);
  const { title } = readEventDescription(maskSpans(negated.text, negated.mentions));
  return {
    exclusion: { title, when: readTimeSpec(negated).spec },
    remainder: omitWords(utterance, NEGATION_PATTERN),
  };
}
