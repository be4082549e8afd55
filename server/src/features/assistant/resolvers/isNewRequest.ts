import type { Interpretation, Reply } from '../../../language/interpretation.ts';
import { listKeywords, MATCH_RANKS, rankTitle } from '../../../language/text/matchTitle.ts';
import { namesTime } from './getReplyChanges.ts';
import type { Resolution } from './resolution.ts';

/** Whether `reply` stands on its own, instead of answering or correcting the draft. */
export function isNewRequest(
  interpretation: Interpretation,
  { actionType, payload, question }: Resolution,
  { form, title, when, request }: Reply,
): boolean {
  const isEventChange = request.actionType === 'moveEvent' || request.actionType === 'deleteEvent';
  if (form === 'name') return false;
  if (form === 'reference') return isEventChange && request.actionType !== actionType;
  if (question?.subject === 'title') {
    // "Cancel the gym" is what a reminder can be about.
    const isChore =
      actionType === 'createTask' &&
      (isEventChange || request.actionType === 'createEvent') &&
      !namesTime(when);
    return form === 'request' && !isChore;
  }
  if (form === 'request') return true;

  // A phrase is a request when it has a subject that the draft does not know.
  const keywords = listKeywords(title);
  if (keywords.length === 0) return false;
  const knownTitles = [
    'title' in payload ? (payload.title ?? '') : interpretation.title,
    ...(question?.choices ?? []).map(({ label }) => label),
  ];
  if (knownTitles.some((known) => rankTitle(keywords, known) > MATCH_RANKS.partial)) return false;
  const asksForEvent = question !== undefined && question.subject !== 'when';
  if (asksForEvent && request.actionType === 'createEvent') return namesTime(when);
  return request.topic !== 'unsupported';
}
