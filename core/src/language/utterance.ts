import { MASK, maskSpans, type Mention } from './mention.ts';
import { regex } from './regex.ts';
import type { TimeSpec, UserTime } from './timeSpec.ts';
import { RANGE_CONNECTORS } from './vocabulary.ts';
import { splitWords } from './words.ts';

export type Utterance = UserTime & { text: string; mentions: Mention[] };

/** Mentions that are absent from `usedMentions` belong to the title. */
export type TimeReading = { spec: TimeSpec; usedMentions: Mention[] };

export const EMPTY_READING: TimeReading = { spec: {}, usedMentions: [] };

const FILLER_WORDS = [MASK, ',', 'at', 'on', 'of', 'in', 'the'];

export function filterMentions<Kind extends Mention['kind']>(
  mentions: Mention[],
  kind: Kind,
): Extract<Mention, { kind: Kind }>[] {
  return mentions.filter(
    (mention): mention is Extract<Mention, { kind: Kind }> => mention.kind === kind,
  );
}

/** `words` is a regular expression fragment. */
export function isPrecededBy(text: string, mention: Mention, words: string): boolean {
  return regex`\b${words} (?:(?:the|about|around) )?$`.test(text.slice(0, mention.start));
}

export function isFollowedBy(text: string, mention: Mention, words: string): boolean {
  return regex`^ ?${words}\b`.test(text.slice(mention.end));
}

/** The words between two mentions, without other times and the words that only introduce one. */
function getGap({ text, mentions }: Utterance, first: Mention, second: Mention): string {
  const gap = maskSpans(text, mentions).slice(
    Math.min(first.end, second.end),
    Math.max(first.start, second.start),
  );
  return splitWords(gap)
    .filter((word) => !FILLER_WORDS.includes(word))
    .join(' ');
}

export function formsRange(utterance: Utterance, first: Mention, second: Mention): boolean {
  const gap = getGap(utterance, first, second);
  return (
    RANGE_CONNECTORS.includes(gap) ||
    (gap === 'and' && isPrecededBy(utterance.text, first, 'between'))
  );
}

export function readBound(text: string, mention: Mention): TimeSpec {
  if (isPrecededBy(text, mention, 'by|before|no later than')) return { bound: 'before' };
  return isPrecededBy(text, mention, 'after') ? { bound: 'after' } : {};
}

export function areAdjacent(utterance: Utterance, first: Mention, second: Mention): boolean {
  return getGap(utterance, first, second) === '';
}
