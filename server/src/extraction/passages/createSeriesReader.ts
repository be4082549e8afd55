import { globalRegex, type WrittenDate } from '@daylark/core';

import { capitalizeText, toSingular } from '../items/buildTitle.ts';
import type { Paragraph } from '../layout/buildParagraphs.ts';
import { WORK_PHRASE_START } from '../lexicon.ts';

type SeriesReader = (paragraph: Paragraph, leadingDate: WrittenDate | null) => string | null;

const CONTEXT_LENGTH = 240;
const WORK_PHRASES = globalRegex`${WORK_PHRASE_START}`;
const INTRODUCTION = /\b(?:dates|due|deadlines|held|given|scheduled|on)\b[^.]{0,80}:$/i;
const ONLY_ASIDE = /^\W*(?:\([^()]*\))?\W*(?:and)?$/;

/**
 * Returns a function to call with each paragraph in order. After "The quizzes are on these dates:",
 * it completes the list entry "2. Oct 5" as "Quiz 2: Oct 5". For other paragraphs it returns null.
 */
export function createSeriesReader(): SeriesReader {
  let context = '';
  return ({ text, marker }, leadingDate) => {
    const isOnlyDate = leadingDate?.start === 0 && ONLY_ASIDE.test(text.slice(leadingDate.end));
    const name = isOnlyDate && INTRODUCTION.test(context) && context.match(WORK_PHRASES)?.at(-1);
    if (name) {
      return (
        `${capitalizeText(toSingular(name))} ${marker.replace(/\D/g, '')}`.trim() + `: ${text}`
      );
    }
    context = `${context} ${text}`.slice(-CONTEXT_LENGTH);
    return null;
  };
}
