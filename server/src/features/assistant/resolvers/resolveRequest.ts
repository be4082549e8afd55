import {
  type EventPayload,
  formatTime,
  formatZoneTime,
  getUser,
  INPUT_LIMITS,
  resolveStart,
  type TaskPayload,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import { toQueryResolution } from './answerItems.ts';
import { answerQuery } from './answerQuery.ts';
import { answerTaskChange } from './answerTaskChange.ts';
import { mergeTimeSpecs } from './getReplyChanges.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';
import { resolveEventChange } from './resolveEventChange.ts';
import { resolveHandover } from './resolveHandover.ts';
import { resolveNewEvent } from './resolveNewEvent.ts';
import { resolveNewTask } from './resolveNewTask.ts';
import { resolveWeekPlan } from './resolveWeekPlan.ts';
import { searchEvents } from './searchEvents.ts';
import { searchTasks } from './searchTasks.ts';
import { findDateQuestion } from './timeQuestion.ts';

/** Converts a move or deletion with a `fallbackTitle` to a new record when nothing matches its `title`. */
function applyFallback(change: Interpretation, context: ResolutionContext): Interpretation {
  const { actionType, fallbackTitle, isReported, eventId, title, target = {}, recurrence } = change;
  if (!fallbackTitle || eventId || !searchTasks(context, title).isPartial) return change;
  const hasMatch = [target, {}].some((spec) => {
    const { items, isPartial } = searchEvents(context, title, spec);
    // "Remove Alex from lunch" is about the lunch although its title does not name Alex.
    return actionType === 'deleteEvent' ? items.length > 0 : !isPartial;
  });
  if (hasMatch) return change;
  // `change.when` holds the answers to the draft's questions.
  const when = mergeTimeSpecs(target, change.when);
  const isEvent = isReported || when.time;
  return {
    actionType: isEvent ? 'createEvent' : 'createTask',
    title: fallbackTitle,
    when,
    recurrence,
  };
}

function resolveAction(interpretation: Interpretation, context: ResolutionContext): Resolution {
  const handover = resolveHandover(interpretation);
  if (handover) return handover;
  const taskAnswer = answerTaskChange(interpretation, context);
  if (taskAnswer) return toQueryResolution(context, taskAnswer);
  const { actionType } = interpretation;
  switch (actionType) {
    case 'createEvent':
      return resolveNewEvent(interpretation, context);
    case 'createTask':
      return resolveNewTask(interpretation, context);
    case 'moveEvent':
    case 'deleteEvent':
      return resolveEventChange(actionType, interpretation, context);
    case 'planWeek':
      return resolveWeekPlan(interpretation, context);
    case 'query':
      return answerQuery(interpretation, context);
  }
}

/** Gives both times when the request names another time zone. */
function addZoneNotice(
  resolution: Resolution,
  { title, when }: Interpretation,
  { records, now }: ResolutionContext,
): Resolution {
  const user = getUser(records);
  if (!when.time || !when.timeZone || when.timeZone === user.timeZone) return resolution;
  const { due, start = due } = resolution.payload as Partial<EventPayload & TaskPayload>;
  const time = start
    ? Date.parse(start)
    : resolveStart(when.time, when, { now, timeZone: user.timeZone, title });
  const notice = TEXT.otherTimeZone(
    formatZoneTime(time, when.timeZone, user),
    formatTime(time, user),
  );
  return { ...resolution, notices: [notice, ...(resolution.notices ?? [])] };
}

/** Turns an interpretation into a proposed change, an answer or a question. It writes nothing. */
export function resolveRequest(request: Interpretation, context: ResolutionContext): Resolution {
  const interpretation = applyFallback(request, context);
  const { actionType, when } = interpretation;
  const years = [when.date, when.lastDate].flatMap((date) => (date ? parseInt(date) : []));
  if (years.some((year) => year < INPUT_LIMITS.year.min || year > INPUT_LIMITS.year.max)) {
    return { actionType, payload: {}, message: TEXT.outOfRange };
  }
  const resolution = resolveAction(interpretation, context);
  const question = findDateQuestion(context, when);
  if (resolution.message) return resolution;
  if (!question) return addZoneNotice(resolution, interpretation, context);
  return resolution.actionType === 'query'
    ? { actionType: 'query', payload: {}, question }
    : { ...resolution, question };
}
