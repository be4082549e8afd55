import {
  filterMentions,
  hasSequence,
  MASK,
  maskSpans,
  readTimeSpec,
  regex,
  splitWords,
  toLocalDate,
  type UserTime,
} from '@daylark/core';

import { classifyQuery } from './classifyQuery.ts';
import { canBeCompoundNoun, classifyRequest, isNounPhrase } from './classifyRequest.ts';
import { dropLeadingRemark } from './dropLeadingRemark.ts';
import {
  extractCalendarName,
  extractTitle,
  formatTitle,
  removeTimePhrases,
} from './extractTitle.ts';
import type { Interpretation } from './interpretation.ts';
import {
  CALENDAR_NOUN,
  ENTRY_NOUN,
  OCCASION_NOUN,
  REMINDER_NOUNS,
  REPORTED_WISH,
  TASK_NOUN,
  TASK_NOUNS,
} from './lexicon.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readCompletion } from './readCompletion.ts';
import { readEventDescription } from './readEventDescription.ts';
import { readExclusion } from './readExclusion.ts';
import { readHandover } from './readHandover.ts';
import { readMove } from './readMove.ts';

/** In a task these verbs are the work itself: "book flights by Friday". */
const TASK_VERB_PATTERN =
  /^(?:book|plan|organi[sz]e|arrange|reserve|make(?= the\b))\b(?! an? (?:task|reminder))/i;

/**
 * A verb of physical work whose object is no calendar entry: "Tom needs to move the sofa", "remove
 * Sam from lunch". The groups are the reported wish, and the object of a move.
 */
const PHYSICAL_ACTION_PATTERN = regex`
  (?:^|(${REPORTED_WISH} ))(?:(?:move|shift|rearrange) (?!.* to (?:be|not|sometime)\b|(?:\S+ ){0,3}(?:${ENTRY_NOUN}|${OCCASION_NOUN})\b|(?:\w+ )?${MASK}(?<!(?<!my|the|our) ${MASK})|${MASK})(.+)
  |(?:remove|delete|erase|drop|take|scratch|strike) (?:(?!${ENTRY_NOUN}\b|${OCCASION_NOUN}\b|${MASK})\S+ )+(?:from|off|out of) (?!.*\b(?:${CALENDAR_NOUN}|${TASK_NOUN}|list|events|reminders|appointments)\b|(?:the |my )?${MASK}))`;

/** Whether a second time can follow `maskedText`: "gym Monday and", "lunch at 1 and dinner at". */
function leadsToFurtherTime(maskedText: string): boolean {
  const words = splitWords(maskedText);
  return (
    words.includes(MASK) && hasSequence(words.slice(words.indexOf(MASK)), ['and', 'or', 'then'])
  );
}

function refersToTask(maskedText: string): boolean {
  const words = splitWords(maskedText);
  return (
    hasSequence(words, [...TASK_NOUNS, 'due', 'list']) ||
    hasSequence(words, REMINDER_NOUNS, ['for', 'about', 'to'])
  );
}

export function interpretRequest(input: string, userTime: UserTime): Interpretation {
  const utterance = dropLeadingRemark(parseUtterance(input, userTime));
  const handover = readHandover(utterance);
  if (handover) return { ...handover, title: restoreQuotation(handover.title, input) };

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

  const topic = refersToTask(maskedText) ? 'tasks' : undefined;
  const actionType = classifyRequest(maskedText, when);
  const toTitle = (words: string): string => formatTitle(restoreQuotation(words, input));
  const titleText = maskSpans(text, usedMentions);
  const physicalAction = PHYSICAL_ACTION_PATTERN.exec(maskedText);
  const fallback = physicalAction && {
    fallbackTitle: toTitle(extractTitle(titleText, { keepsVerb: true })),
    isReported: physicalAction[1] !== undefined,
  };
  switch (actionType) {
    case 'createEvent':
    case 'createTask': {
      const keepsVerb = actionType === 'createTask' && TASK_VERB_PATTERN.test(text);
      const title = toTitle(
        actionType === 'createEvent' && (isNounPhrase(maskedText) || canBeCompoundNoun(maskedText))
          ? removeTimePhrases(titleText)
          : extractTitle(titleText, { keepsVerb }),
      );
      const namesFurtherTimes = mentions.some(
        (mention) =>
          !usedMentions.includes(mention) && leadsToFurtherTime(maskedText.slice(0, mention.start)),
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
      if (when.time && canBeCompoundNoun(maskedText))
        return { ...move, fallbackTitle: toTitle(removeTimePhrases(titleText)) };
      const object = physicalAction?.[2];
      if (!object || (move.when.date ?? move.when.time ?? move.shiftMin)) return move;
      const title = restoreQuotation(readEventDescription(object).title, input);
      return { ...move, ...fallback, title };
    }
    case 'deleteEvent': {
      const { exclusion, remainder } = readExclusion(utterance);
      const deletion: Interpretation = { actionType, ...description, when: {}, recurrence, topic };
      if (!exclusion) return { ...deletion, ...fallback, target: when };
      const { title } = readEventDescription(maskSpans(remainder.text, remainder.mentions));
      return {
        ...deletion,
        title: restoreQuotation(title, input),
        target: readTimeSpec(remainder).spec,
        exclusions: [exclusion],
      };
    }
    case 'planWeek':
      return { actionType, title: '', when };
    case 'query':
      return { actionType, ...description, when, topic: classifyQuery(maskedText) };
    case 'help':
    case 'unsupported':
      return { actionType: 'query', title: '', when: {}, topic: actionType };
  }
}
