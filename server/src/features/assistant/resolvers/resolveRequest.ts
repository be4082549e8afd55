import { INPUT_LIMITS } from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import { toQueryResolution } from './answerItems.ts';
import { answerQuery } from './answerQuery.ts';
import { answerTaskChange } from './answerTaskChange.ts';
import { mergeTimeSpecs } from './getReplyChanges.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';
import { resolveEventChange } from './resolveEventChange.ts';
import { resolveNewEvent } from './resolveNewEvent.ts';
import { resolveNewTask } from './resolveNewTask.ts';
import { resolveWeekPlan } from './resolveWeekPlan.ts';
import { searchEvents } from './searchEvents.ts';
import { findDateQuestion } from './timeQuestion.ts';

/** Converts a move with a `fallbackTitle` to a new event when no event matches its `title`. */
function applyMoveFallback(move: Interpretation, context: ResolutionContext): Interpretation {
  const { fallbackTitle, eventId, title, target = {}, when, recurrence } = move;
  if (!fallbackTitle || eventId) return move;
  if ([target, {}].some((spec) => !searchEvents(context, title, spec).isPartial)) return move;
  return {
    actionType: 'createEvent',
    title: fallbackTitle,
    // `when` holds the answers to the draft's questions.
    when: mergeTimeSpecs(target, when),
    recurrence,
  };
}

function resolveAction(interpretation: Interpretation, context: ResolutionContext): Resolution {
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

/** Turns an interpretation into a proposed change, an answer or a question. It writes nothing. */
export function resolveRequest(request: Interpretation, context: ResolutionContext): Resolution {
  const interpretation = applyMoveFallback(request, context);
  const { actionType, when } = interpretation;
  const years = [when.date, when.lastDate].flatMap((date) => (date ? parseInt(date) : []));
  if (years.some((year) => year < INPUT_LIMITS.year.min || year > INPUT_LIMITS.year.max)) {
    return { actionType, payload: {}, message: TEXT.outOfRange };
  }
  const resolution = resolveAction(interpretation, context);
  const question = findDateQuestion(context, when);
  if (!question || resolution.message) return resolution;
  return resolution.actionType === 'query'
    ? { actionType: 'query', payload: {}, question }
    : { ...resolution, question };
}
