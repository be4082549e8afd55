import {
  filterMentions,
  MASK,
  maskSpans,
  readTimeSpec,
  regex,
  toLocalDate,
  type UserTime,
} from '@daylark/core';

import { classifyQuery } from './classifyQuery.ts';
import { classifyRequest } from './classifyRequest.ts';
import { dropLeadingRemark } from './dropLeadingRemark.ts';
import { extractCalendarName, extractTitle, formatTitle } from './extractTitle.ts';
import type { Interpretation } from './interpretation.ts';
import { EVENT_REFERENCE, REPORTED_WISH, TASK_NOUN } from './lexicon.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readCompletion } from './readCompletion.ts';
import { readEventDescription } from './readEventDescription.ts';
import { readMove } from './readMove.ts';

/** In a task these verbs are the work itself: "book flights by Friday". */
const TASK_VERB_PATTERN =
  /^(?:book|plan|organi[sz]e|arrange|reserve|make(?= the\b))\b(?! an? (?:task|reminder))/i;

/** Ends where a second time follows: "gym Monday and Wednesday", "lunch at 1 and dinner at 7". */
const FURTHER_TIME_PATTERN = regex`${MASK}(?!${MASK}).*\b(?:and|or|then)\b`;

const TASK_REFERENCE_PATTERN = regex`\b(?:${TASK_NOUN}|due|list)\b`;

/** The group can be an event or a physical object: "Tom needs to move the sofa". */
const AMBIGUOUS_MOVE_PATTERN = regex`${REPORTED_WISH} (?:move|shift|rearrange) (?!${MASK}|\w+ ${MASK}|${EVENT_REFERENCE}(?<!${MASK})\b)(.+)`;

export function interpretRequest(input: string, userTime: UserTime): Interpretation {
  const utterance = dropLeadingRemark(parseUtterance(input, userTime));
  const { text, mentions } = utterance;
  const maskedText = maskSpans(text, mentions);
  const { spec: when, usedMentions } = readTimeSpec(utterance);
  const recurrence = filterMentions(mentions, 'recurrence').at(-1)?.phrase;
  const finishedWork = readCompletion(maskedText, when);
  const description = readEventDescription(finishedWork ?? maskedText);
  description.title = restoreQuotation(description.title, input);
  if (finishedWork !== undefined) {
    const isPast =
      when.date && !when.lastDate && when.date < toLocalDate(userTime.now, userTime.timeZone);
    return {
      actionType: 'query',
      title: description.title,
      when: isPast ? { date: when.date } : {},
      topic: 'completion',
    };
  }

  const topic = TASK_REFERENCE_PATTERN.test(maskedText) ? 'tasks' : undefined;
  const actionType = classifyRequest(maskedText, when);
  switch (actionType) {
    case 'createEvent':
    case 'createTask': {
      const keepsVerb = actionType === 'createTask' && TASK_VERB_PATTERN.test(text);
      const words = extractTitle(maskSpans(text, usedMentions), { keepsVerb });
      const title = formatTitle(restoreQuotation(words, input));
      const namesFurtherTimes = mentions.some(
        (mention) =>
          !usedMentions.includes(mention) &&
          FURTHER_TIME_PATTERN.test(maskedText.slice(0, mention.start)),
      );
      const calendarName = extractCalendarName(maskedText);
      const canBeCompletion = mentions.length === 0 && /^(?:complete|finish) /i.test(text);
      return {
        actionType,
        title,
        when,
        recurrence,
        calendarName,
        isBulk: namesFurtherTimes,
        topic: canBeCompletion ? 'completion' : undefined,
      };
    }
    case 'moveEvent': {
      const move: Interpretation = {
        actionType,
        ...description,
        ...readMove(utterance),
        recurrence,
        topic,
      };
      const object = AMBIGUOUS_MOVE_PATTERN.exec(maskedText)?.[1];
      if (!object || (move.when.date ?? move.when.time ?? move.shiftMin)) return move;
      const words = extractTitle(maskSpans(text, usedMentions));
      return {
        ...move,
        title: restoreQuotation(readEventDescription(object).title, input),
        fallbackTitle: formatTitle(restoreQuotation(words, input)),
      };
    }
    case 'deleteEvent':
      return { actionType, ...description, target: when, when: {}, recurrence, topic };
    case 'planWeek':
      return { actionType, title: '', when };
    case 'query':
      return { actionType, ...description, when, topic: classifyQuery(maskedText) };
    case 'help':
    case 'unsupported':
      return { actionType: 'query', title: '', when: {}, topic: actionType };
  }
}
