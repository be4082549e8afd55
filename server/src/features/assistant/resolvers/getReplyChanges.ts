import { alignWeekday, getWeekday, type LocalDate, omitDates, type TimeSpec } from '@daylark/core';

import type { Interpretation, Reply } from '../../../language/interpretation.ts';
import { listKeywords } from '../../../language/text/matchTitle.ts';
import type { Choice, Question } from './resolution.ts';

function findChoice(
  { choices }: Question,
  { choiceIndex, isAffirmation }: Reply,
): Choice | undefined {
  if (choiceIndex !== undefined) return choices.at(choiceIndex);
  return isAffirmation && choices.length === 1 ? choices[0] : undefined;
}

/** A weekday in an answer means one of the dates that the question was about. */
function selectDate(known: TimeSpec, date: LocalDate): LocalDate {
  if (known.isPeriod && known.date && date < known.date) return alignWeekday(date, known.date);
  const candidates = known.date && known.conflictingDate ? [known.date, known.conflictingDate] : [];
  return candidates.find((candidate) => getWeekday(candidate) === getWeekday(date)) ?? date;
}

export function namesTime({ date, time, dayPart, allDay }: TimeSpec): boolean {
  return Boolean(date ?? time ?? dayPart ?? allDay);
}

export function mergeTimeSpecs(known: TimeSpec, answer: TimeSpec): TimeSpec {
  if (!answer.date) return { ...known, ...answer };
  return {
    ...omitDates(known),
    ...answer,
    date: answer.isWeekday ? selectDate(known, answer.date) : answer.date,
  };
}

/** The changes that `reply` makes to `interpretation`, or undefined if it does not answer `question`. */
export function getReplyChanges(
  interpretation: Interpretation,
  question: Question,
  reply: Reply,
): Partial<Interpretation> | undefined {
  const choice = findChoice(question, reply);
  if (choice) return choice.changes;

  const { title, when, shiftMin, exclusion } = reply;
  const hasTime = namesTime(when);
  const describesEvent = hasTime || listKeywords(title).length > 0;
  const exclusions = (interpretation.exclusions ?? []).concat(exclusion ?? []);
  switch (question.subject) {
    case 'title':
      return title ? { title, when: mergeTimeSpecs(interpretation.when, when) } : undefined;
    case 'when':
      if (interpretation.actionType === 'moveEvent' && !hasTime && (shiftMin ?? when.durationMin))
        return { shiftMin: shiftMin ?? when.durationMin, when: {} };
      return hasTime
        ? {
            when: mergeTimeSpecs(interpretation.when, when),
            shiftMin: undefined,
            weekdayAnchor: when.date ? undefined : interpretation.weekdayAnchor,
          }
        : undefined;
    case 'matchingEvent':
      return describesEvent || exclusion
        ? {
            title: `${interpretation.title} ${title}`,
            target: mergeTimeSpecs(interpretation.target ?? {}, when),
            exclusions,
          }
        : undefined;
    case 'otherEvent':
      if (describesEvent) return { title, target: when, position: undefined, exclusions };
      return exclusion && { exclusions };
  }
}
