import { toLocalDate } from '../time/zones.ts';
import { findMentions } from './findMentions.ts';
import type { Span } from './mention.ts';
import type { Rewrite } from './regex.ts';
import { SPOKEN_NUMBER_REWRITES } from './spokenNumbers.ts';
import type { UserTime } from './timeSpec.ts';
import { CHARACTER_REWRITES, TIME_SPELLING_REWRITES } from './timeSpellings.ts';
import type { Utterance } from './utterance.ts';

/** `origins[index]` is the span of the source that produced `text[index]`. */
type TrackedText = { text: string; origins: Span[] };

/** `text` is normalized, and `toSourceSpan` maps its offsets back to the text as it was typed. */
export type SourceUtterance = Utterance & { toSourceSpan: (span: Span) => Span };

/** Replaces a quotation, a link or an address with a character that no rule reads. It is in Latin-1, because V8 compiles each pattern again for wider text. */
const LITERAL_REWRITE: Rewrite = [
  /(?<!\w)"[^"]+"|\b(?:https?:\/\/|www\.)\S+|(?<!\S)[^\s@]+@[a-z]\S+|[\ue000-\uf8ff]/gi,
  '¤',
];

export const SOURCE_REWRITES = [
  ...CHARACTER_REWRITES,
  LITERAL_REWRITE,
  ...TIME_SPELLING_REWRITES,
  ...SPOKEN_NUMBER_REWRITES,
];

function getOrigin(origins: Span[], { start, end }: Span): Span {
  return { start: origins[start]?.start ?? 0, end: origins[end - 1]?.end ?? 0 };
}

function applyTrackedRewrite(source: TrackedText, [pattern, replacement]: Rewrite): TrackedText {
  if (source.text.search(pattern) < 0) return source;
  const origins: Span[] = [];
  let text = '';
  let offset = 0;
  for (const match of source.text.matchAll(pattern)) {
    const result =
      typeof replacement === 'string'
        ? replacement.replace(/\$(\d)/g, (_, index: string) => match[Number(index)] ?? '')
        : replacement(match[0], ...match.slice(1));
    const end = match.index + match[0].length;
    const origin = getOrigin(source.origins, { start: match.index, end });
    text += source.text.slice(offset, match.index) + result;
    origins.push(
      ...source.origins.slice(offset, match.index),
      ...Array<Span>(result.length).fill(origin),
    );
    offset = end;
  }
  return {
    text: text + source.text.slice(offset),
    origins: origins.concat(source.origins.slice(offset)),
  };
}

/** Finds the dates, times, zones, lengths and repeats in typed or pasted text. */
export function readSourceText(
  source: string,
  userTime: UserTime,
  rewrites: readonly Rewrite[] = SOURCE_REWRITES,
): SourceUtterance {
  const { text, origins } = rewrites.reduce(applyTrackedRewrite, {
    text: source,
    origins: Array.from({ length: source.length }, (_, start) => ({ start, end: start + 1 })),
  });
  return {
    ...userTime,
    text,
    mentions: findMentions(text, toLocalDate(userTime.now, userTime.timeZone), userTime),
    toSourceSpan: (span) => getOrigin(origins, span),
  };
}
