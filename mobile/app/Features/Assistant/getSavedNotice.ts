import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { formatAccountSource } from '@Constants/Text/calendarAccounts';
import { type AssistantAction, filterRecords } from '@daylark/core';
import {
  formatWriteProgress,
  getWriteProgress,
  isAccountBlocked,
} from '@Features/Sync/writeProgress';
import type { Notice } from '@Utils/showNotice';

type SavedAction = Exclude<AssistantAction, { actionType: 'query' }>;

type WriteState = {
  records: Parameters<typeof getWriteProgress>[0];
  pendingIds: ReadonlySet<string>;
};

/** The notice of a confirmed draft. It says where the write is until its calendar has it. */
export function getSavedNotice(
  { actionType, payload }: SavedAction,
  { records, pendingIds }: WriteState,
  now: number,
): Notice {
  const savedNotice = { text: DRAFT_TEXT.actions[actionType].saved };
  if (actionType === 'createTask') return savedNotice;
  if (actionType === 'deleteEvent') {
    // A deleted event has no record from which to read its write's status.
    const accountId = records.calendar.get(payload.calendarId)?.accountId;
    const account = records.calendarAccount.get(accountId ?? '');
    if (!account || !isAccountBlocked(account, now)) return savedNotice;
    return { text: DRAFT_TEXT.deletionBlocked(formatAccountSource(account)), tone: 'warning' };
  }
  // A week plan's blocks have no ids, so the events are found by their times.
  const savedTimes = actionType === 'planWeek' ? payload.blocks : [payload];
  const eventIds = filterRecords(
    records.event,
    ({ calendarId, start, end }) =>
      calendarId === payload.calendarId &&
      savedTimes.some((times) => times.start === start && times.end === end),
  ).map(({ id }) => id);
  const progress = getWriteProgress(records, { eventIds, pendingIds, now });
  if (!progress || progress.stage === 'delivered') return savedNotice;
  return {
    text: formatWriteProgress(DRAFT_TEXT.writeSubjects[actionType], progress),
    tone: progress.stage === 'sending' ? 'success' : 'warning',
  };
}
