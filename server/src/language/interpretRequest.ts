import {
  endsWithSequence,
  filterMentions,
  hasSequence,
  listPhrases,
  MASK,
  maskSpans,
  type Mention,
  readTimeSpec,
  splitWords,
  startsWithSequence,
  stripSequence,
  toLocalDate,
  type UserTime,
  type Words,
} from '@daylark/core';

import { classifyQuery } from './classifyQuery.ts';
import { canBeCompoundNoun, classifyRequest, isNounPhrase } from './classifyRequest.ts';
import { startsWithEvent } from './cues/clauses.ts';
import { dropRemarks } from './dropRemarks.ts';
import {
  extractCalendarName,
  extractTitle,
  formatTitle,
  removeTimePhrases,
} from './extractTitle.ts';
import type { Interpretation } from './interpretation.ts';
import { DEFINITE_DETERMINERS, REMINDER_NOUNS, TASK_NOUNS } from './lexicon.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readCompletion } from './readCompletion.ts';
import { readEventDescription } from './readEventDescription.ts';
import { readExclusion } from './readExclusion.ts';
import { readHandover } from './readHandover.ts';
import { readMove } from './readMove.ts';
import { readPhysicalAction } from './readPhysicalAction.ts';

/** In a task these verbs are the work itself: "book flights by Friday". */
function startsWithWorkVerb(words: Words): boolean {
  const object = stripSequence(
    words,
    listPhrases('book, plan, organize, organise, arrange, reserve, make the'),
  );
  return object !== undefined && !startsWithSequence(object, ['a task', 'a reminder']);
}

/** In "a walk after my 3pm meeting" the time belongs to the other event. */
function describesOtherEvent(text: string, { kind, start, end }: Mention): boolean {
  return (
    kind === 'time' &&
    endsWithSequence(
      splitWords(text.slice(0, start)),
      listPhrases('after, before, between, and'),
      DEFINITE_DETERMINERS,
    ) &&
    startsWithEvent(splitWords(text.slice(end)))
  );
}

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
  const utterance = dropRemarks(parseUtterance(input, userTime));
  const handover = readHandover(utterance);
  if (handover) return { ...handover, title: restoreQuotation(handover.title, input) };

  const { text, mentions } = utterance;
  const maskedText = maskSpans(text, mentions);
  const ownMentions = mentions.filter((mention) => !describesOtherEvent(maskedText, mention));
  const { spec: when, usedMentions } = readTimeSpec({ ...utterance, mentions: ownMentions });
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
  const physicalAction = readPhysicalAction(maskedText);
  const fallback = physicalAction && {
    fallbackTitle: toTitle(extractTitle(titleText, { keepsVerb: true })),
    isReported: physicalAction.isReported,
  };
  switch (actionType) {
    case 'createEvent':
    case 'createTask': {
      const keepsVerb = actionType === 'createTask' && startsWithWorkVerb(splitWords(text));
      const title = toTitle(
        actionType === 'createEvent' && (isNounPhrase(maskedText) || canBeCompoundNoun(maskedText))
          ? removeTimePhrases(titleText)
          : extractTitle(titleText, { keepsVerb }),
      );
      const namesFurtherTimes = ownMentions.some(
        (mention) =>
          !usedMentions.includes(mention) && leadsToFurtherTime(maskedText.slice(0, mention.start)),
      );
      const calendarName = extractCalendarName(maskedText);
      const canBeCompletion =
        mentions.length === 0 && startsWithSequence(splitWords(text), ['complete', 'finish']);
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
      const object = physicalAction?.movedObject;
      if (!object || (move.when.date ?? move.when.time ?? move.shiftMin)) return move;
      const title = restoreQuotation(readEventDescription(object).title, input);
      return { ...move, ...fallback, title };
    }
    case 'deleteEvent': {
      const { exclusion, remainder } = readExclusion(utterance);
      const deletion: Interpretation = { actionType, ...description, when: {}, recurrence, topic };
      if (!exclusion) return { ...deletion, ...fallback, target: readTimeSpec(utterance).spec };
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
