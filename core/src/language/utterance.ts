import { MASK, maskSpans, type Mention } from './mention.ts';
import { regex } from './regex.ts';
import type { TimeSpec, UserTime } from './timeSpec.ts';
import { RANGE_CONNECTOR } from './vocabulary.ts';

export type Utterance = UserTime & { text: string; mentions: Mention[] };

/** Mentions that are absent from `usedMentions` belong to the title. */
export type TimeReading = { spec: TimeSpec; usedMentions: Mention[] };

export const EMPTY_READING: TimeReading = { spec: {}, usedMentions: [] };

const FILLER = String.raw`(?:[ ,]|${MASK}|\b(?:at|on|of|in|the)\b)*`;
const ADJACENT_GAP_PATTERN = regex`^${FILLER}$`;
const RANGE_GAP_PATTERN = regex`^${FILLER}${RANGE_CONNECTOR}${FILLER}$`;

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

function getGap({ text, mentions }: Utterance, first: Mention, second: Mention): string {
  return maskSpans(text, mentions).slice(
    Math.min(first.end, second.end),
    Math.max(first.start, second.start),
  );
}

export function formsRange(utterance: Utterance, first: Mention, second: Mention): boolean {
  const gap = getGap(utterance, first, second);
  return (
    RANGE_GAP_PATTERN.test(gap) ||
    (/^ and (?:the )?$/i.test(gap) && isPrecededBy(utterance.text, first, 'between'))
  );
}

export function readBound(text: string, mention: Mention): TimeSpec {
  if (isPrecededBy(text, mention, 'by|before|no later than')) return { bound: 'before' };
  return isPrecededBy(text, mention, 'after') ? { bound: 'after' } : {};
}

export function areAdjacent(utterance: Utterance, first: Mention, second: Mention): boolean {
  return ADJACENT_GAP_PATTERN.test(getGap(utterance, first, second));
}
