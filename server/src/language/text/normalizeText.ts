import type { LocalDate } from '@daylark/core';

import { COMMAND_VERB } from '../lexicon.ts';
import { applyRewrites, regex, type Rewrite, stripRepeatedly } from '../regex.ts';
import { applySelfCorrections } from './selfCorrections.ts';
import { correctSpelling } from './spelling.ts';
import { convertSpokenNumbers } from './spokenNumbers.ts';

const CHARACTER_REWRITES: Rewrite[] = [
  [/[‘’`]/g, "'"],
  [/[“”]/g, '"'],
  [/[‐-―]/g, '-'],
  [/…|\.{2,}/g, ', '],
  [/[\s\p{Cc}\p{Co}]+/gu, ' '],
  [/ ?([,.;!?-])(?:\1)+/g, '$1'],
];

const FILLER_REWRITES: Rewrite[] = [
  // Case-sensitive, because "ER" and "UM" are names.
  [/,? ?(?<![\p{L}'-])(?:[Uu][mh]+|[Ee]rm?|[Aa]h+|[Hh]m+|[Mm]m+)(?![\p{L}'-])[,.]?/gu, ''],
  [/, (?:like|you know|let me see|let's see|let's say),|(?<!\bdo) you know\b,?/gi, ''],
  [/(?<=\b(?:at|for|around|about|in)) (?:like|maybe|say|roughly|approximately)\b/gi, ''],
  [/,? ?\b(?:please|kindly)\b,?/gi, ''],
  [/\b(a|an|the|to|at|on|my|with|for|i|add|move|cancel)(?: \1\b)+/gi, '$1'],
];

const OPENING_PATTERN = regex`
  ^(?:[,.;:!?-]+
  |(?:hey|hi|hello|ok|okay)(?: there| google)?\b(?!-)
  |(?:so|oh|and|also|yeah|yes|alright|actually|just|quickly|maybe|sorry|excuse me|(?:day)?lark|siri|alexa)\b(?![-'])
  |(?:well|right|now|no|listen|good (?:morning|afternoon|evening))(?:,|(?= (?:can|could|what|i|${COMMAND_VERB})\b))
  |(?!(?:what|when|where|how|who|check|see|show|list|know|me)\b)[a-z]+,?(?= (?:(?:can|could|would) you|(?:remind|tell|show) me|what(?:'s| is| are| do)|do i have)\b)
  |(?:can|could|would|will) (?:you|u)(?: possibly| mind| be able to)?\b
  |(?:do you think you could|i was wondering if you could|go ahead and|do me a favou?r and|be sure to)\b
  |i(?:'d| would)? (?:like|love|want|need) (?:for )?you to\b
  |(?:(?:i|we)(?:'d| would|'ll| will)? (?:like|love|want|need|have) to|(?:can|could|shall|may) (?:i|we)|is it possible to
  |let'?s|let us|help me(?: to)?|need to|try to)(?= (?:${COMMAND_VERB}|know|see (?:my|what|if|all)|check)\b))`;

const CLOSING_PATTERN = regex`
  (?:[,.;:!?-]|\b(?:thanks(?: a lot)?|thank you(?: (?:very|so) much)?|cheers|for me|if you (?:can|could|don't mind)
  |if possible|(?:will|would|could) you|ok|okay|instead|or so|i think|i guess|(?:day)?lark))$`;

function stripPoliteness(text: string): string {
  return stripRepeatedly(stripRepeatedly(text, CLOSING_PATTERN), OPENING_PATTERN);
}

/** Reduces speech or typing to the plain request. Letter case is kept for the title. */
export function normalizeText(text: string, today: LocalDate): string {
  const spelledText = correctSpelling(applyRewrites(text, CHARACTER_REWRITES).trim());
  const plainText = convertSpokenNumbers(
    stripPoliteness(applyRewrites(spelledText, FILLER_REWRITES)),
  );
  return stripPoliteness(applySelfCorrections(plainText, today));
}
