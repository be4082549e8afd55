import {
  applyRewrites,
  CHARACTER_REWRITES,
  convertSpokenNumbers,
  DAY_NAME,
  type LocalDate,
  regex,
  type Rewrite,
  stripRepeatedly,
} from '@daylark/core';

import { COMMAND_VERB, DELETE_VERB, OCCASION_NOUN } from '../lexicon.ts';
import { applySelfCorrections } from './selfCorrections.ts';
import { correctSpelling } from './spelling.ts';

const PUNCTUATION_REWRITES: Rewrite[] = [
  ...CHARACTER_REWRITES,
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

/** A lone word before one of these addresses the assistant, by whatever name it was heard as. */
const REQUEST_START = [
  '(?:can|could|would|will) you|(?:remind|tell|show|give) me|i (?:want|need|would like)',
  "what(?:'s| is| are| do| time)|when(?:'s| is)|how many|do i have|am i|(?:is|are) there",
  `add|create|(?![a-z]+ing )(?:${DELETE_VERB})|(?:${COMMAND_VERB}) (?:an?|my|all|everything)`,
].join('|');
const SENTENCE_WORD = `what|when|where|which|how|who|check|see|show|list|know|me|i|we|never|noon|daily|weekly|monthly|everyday|${DAY_NAME}|${OCCASION_NOUN}|${COMMAND_VERB}`;

const OPENING_PATTERN = regex`
  ^(?:[,.;:!?-]+
  |(?:hey|hi|hello|ok|okay)(?: there| google)?\b(?!-)
  |(?:so|oh|and|also|yeah|yes|alright|actually|just|quickly|maybe|sorry|excuse me|(?:day)?lark|siri|alexa)\b(?![-'])
  |(?:well|right|now|no|listen|good (?:morning|afternoon|evening))(?:,|(?= (?:can|could|what|i|${COMMAND_VERB})\b))
  |(?!${SENTENCE_WORD}\b)[a-z]+,?(?= ${REQUEST_START}\b)
  |(?:open(?: up)?|(?:bring|pull) up|go (?:in)?to) (?:\w+ ){0,2}calendar,?(?: and| then)*(?= ${COMMAND_VERB}\b)
  |(?:can|could|would|will) (?:you|u)(?: possibly| mind| be able to)?\b
  |(?:do you think you could|do you mind|is it possible for you to|are you able to|i (?:was wondering|wondered) if you could|go ahead and|do me a favou?r and|be sure to)\b
  |i(?:'d| would)? (?:like|love|want|need) (?:for )?you to\b
  |(?:(?:i|we)(?:'d| would|'ll| will|'ve)? (?:like|love|want(?:ed)?|need|have|got) to|i'm (?:looking|trying) to|is there (?:a|any) way to|(?:can|could|shall|may) (?:i|we)|is it possible to
  |let'?s|let us|(?:i need )?help(?: me)?(?: to)?|see if (?:i|we|you) can|need to|try to)(?= (?:${COMMAND_VERB}|know|hear|find out|search|modify|adjust|locate|look up|(?:see|view|review|look at) (?:my|what|if|all)|check)\b))`;

const CLOSING_PATTERN = regex`
  (?:[,.;:!?-]|\b(?:thanks(?: a lot)?|thank you(?: (?:very|so) much)?|cheers|for me|if you (?:can|could|don't mind)
  |if possible|(?:will|would|could) you|ok|okay|instead|or so|i think|i guess|(?:day)?lark))$`;

function stripPoliteness(text: string): string {
  return stripRepeatedly(stripRepeatedly(text, CLOSING_PATTERN), OPENING_PATTERN);
}

/** Reduces speech or typing to the plain request. Letter case is kept for the title. */
export function normalizeText(text: string, today: LocalDate): string {
  const spelledText = correctSpelling(applyRewrites(text, PUNCTUATION_REWRITES).trim());
  const plainText = convertSpokenNumbers(
    stripPoliteness(applyRewrites(spelledText, FILLER_REWRITES)),
  );
  return stripPoliteness(applySelfCorrections(plainText, today));
}
