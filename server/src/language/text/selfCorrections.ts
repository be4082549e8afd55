import {
  findMentions,
  getMatchSpan,
  globalRegex,
  hasSequence,
  listPhrases,
  type LocalDate,
  MASK,
  maskSpans,
  type Mention,
  regex,
  type Span,
  splitWords,
} from '@daylark/core';

const MAX_CORRECTION_COUNT = 3;

const RESTARTS = listPhrases('scratch that, forget that, never mind, nevermind');
const MARKER = `no|wait|sorry|actually|oops|I meant?|(?:or )?rather|(?:let's )?make (?:that|it)|${RESTARTS.join('|')}`;
const MARKER_PATTERN = globalRegex`(?:[,.;-]* ${MARKER}\b)+[,.;-]* `;
/** Markers that are never part of a title, unlike "no" in "no phones" or "sorry" in "say sorry". */
const UNAMBIGUOUS_MARKERS = [
  'i mean',
  'i meant',
  'no wait',
  'no, wait',
  'wait no',
  'wait, no',
  'or rather',
  ', no,',
  ', sorry,',
  ...RESTARTS,
];
const CONNECTIVE_PATTERN = /^(?:[ ,]|\b(?:at|on|to|for|by|from|in|until|the)\b)*$/i;
const PHRASE_END_PATTERN = regex`(?: (?:at|on|for|by|from|in|to))*(?: ${MASK}|$)`;

type Replacement = Span & { text: string };

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements
    .sort((first, second) => second.start - first.start)
    .reduce(
      (result, edit) => result.slice(0, edit.start) + edit.text + result.slice(edit.end),
      text,
    );
}

/** "Monday at 3, no, Tuesday at 4": each time after the marker replaces the last of its kind. */
function correctTimes(text: string, marker: Span, mentions: Mention[]): string | undefined {
  const replacements: Replacement[] = [];
  let end = marker.end;
  for (const mention of mentions.filter(({ start }) => start >= marker.end)) {
    if (!CONNECTIVE_PATTERN.test(text.slice(end, mention.start))) break;
    const original = mentions.findLast(
      ({ kind, start }) => kind === mention.kind && start < marker.start,
    );
    if (!original && end === marker.end)
      return applyReplacements(text, [{ ...marker, text: mention.kind === 'time' ? ' at ' : ' ' }]);
    if (!original || replacements.some(({ start }) => start === original.start)) break;
    const needsMeridiem = mention.kind === 'time' && !mention.time.isExact;
    const isEvening = original.kind === 'time' && original.time.minuteOfDay >= 17 * 60;
    const suffix = needsMeridiem && isEvening ? ' pm' : '';
    replacements.push({ ...original, text: text.slice(mention.start, mention.end) + suffix });
    end = mention.end;
  }
  if (replacements.length === 0) return undefined;
  return applyReplacements(text, [...replacements, { start: marker.start, end, text: '' }]);
}

/** "With Sam, I mean with Alex": the correction replaces from its first word, or one word. */
function correctWords(text: string, marker: Span, mentions: Mention[]): string | undefined {
  const markerWords = splitWords(text.slice(marker.start, marker.end));
  if (!hasSequence(markerWords, UNAMBIGUOUS_MARKERS)) return undefined;
  const correction = text.slice(marker.end);
  if (hasSequence(markerWords, RESTARTS)) return correction;

  const original = maskSpans(text, mentions).slice(0, marker.start).toLowerCase();
  const [firstWord = ''] = correction.toLowerCase().split(' ');
  const repeatIndex = ` ${original} `.lastIndexOf(` ${firstWord} `);
  const searchStart = Math.max(0, repeatIndex);
  const end = searchStart + original.slice(searchStart).search(PHRASE_END_PATTERN);
  const start = repeatIndex >= 0 ? repeatIndex : original.lastIndexOf(' ', end - 1) + 1;
  const repeatsTime = mentions.some((mention) => mention.start >= marker.end);
  const keptText = repeatIndex === 0 && repeatsTime ? '' : text.slice(end, marker.start);
  return text.slice(0, start) + correction + keptText;
}

function applyFirstCorrection(text: string, today: LocalDate): string | undefined {
  const markers = [...text.matchAll(MARKER_PATTERN)].map(getMatchSpan);
  if (markers.length === 0) return undefined;
  const mentions = findMentions(text, today);
  for (const marker of markers) {
    const result = correctTimes(text, marker, mentions) ?? correctWords(text, marker, mentions);
    if (result !== undefined) return result;
  }
  return undefined;
}

/** Rewrites `text` as the speaker meant it. */
export function applySelfCorrections(text: string, today: LocalDate): string {
  let result = text;
  for (let count = 0; count < MAX_CORRECTION_COUNT; count += 1) {
    const correctedText = applyFirstCorrection(result, today);
    if (correctedText === undefined) break;
    result = correctedText;
  }
  return result;
}
