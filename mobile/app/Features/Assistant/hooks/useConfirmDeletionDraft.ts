import { ASSISTANT_TEXT as TEXT, DRAFT_TEXT } from '@Constants/Text/assistant';
import { type DeletionPayload, type Edit, filterRecords, type RecordSet } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { getApiError } from '@Store/apiError';
import { createId } from '@Utils/createId';
import { getErrorText } from '@Utils/getErrorText';
import { LONG_DURATION_MS, showNotice } from '@Utils/showNotice';
import { AppState } from 'react-native';

import { resolveDraft } from '../assistantApi';
import { getSavedNotice } from '../getSavedNotice';
import type { Assistant } from './useAssistant';

/** Outlasts the notice's exit animation, so that a visible Undo always works. */
const DELETION_DELAY_MS = LONG_DURATION_MS + 1000;

/** Undefined when a copy would lose something: a provider's fields, its guests, series or links. */
function createRestoreEdit(records: RecordSet, eventId: string): Edit | undefined {
  const event = records.event.get(eventId);
  if (
    !event ||
    event.seriesId ||
    event.externalId ||
    records.calendar.get(event.calendarId)?.accountId
  )
    return undefined;
  const isLinked = (record: { eventId: string | null }): boolean => record.eventId === eventId;
  const linkedRecords = [
    ...filterRecords(records.block, isLinked),
    ...filterRecords(records.booking, isLinked),
    ...filterRecords(records.slotOffer, isLinked),
  ];
  if (linkedRecords.length > 0) return undefined;
  return { type: 'createEvent', id: createId(), fields: event };
}

/** Deletes at once when Undo can restore the event, and otherwise when the notice has gone. */
export function useConfirmDeletionDraft({
  conversation,
  closeSheet,
}: Assistant): (draftId: string, payload: DeletionPayload) => void {
  const api = useApiClient();
  const client = useClient();
  const now = useNow();
  const submitEdit = useSubmitEdit();

  function scheduleDeletion(draftId: string, payload: DeletionPayload): void {
    const { title } = payload;
    const timer = setTimeout(() => resolveDeletion('confirm'), DELETION_DELAY_MS);
    // Timers stop in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') resolveDeletion('confirm');
    });
    let isResolved = false;

    function resolveDeletion(resolution: 'confirm' | 'cancel'): void {
      if (isResolved) return;
      isResolved = true;
      clearTimeout(timer);
      subscription.remove();
      const isConfirmed = resolution === 'confirm';
      if (!isConfirmed) showNotice({ text: TEXT.kept });
      resolveDraft(api, draftId, resolution).then(
        async () => {
          if (!isConfirmed) return;
          await client.requestSync();
          const { replica } = client.store.getState();
          showNotice(getSavedNotice({ actionType: 'deleteEvent', payload }, replica, now));
        },
        (error: unknown) => {
          if (!isConfirmed) return;
          const text = getApiError(error)
            ? TEXT.notDeleted(title, getErrorText(error))
            : TEXT.deletionUnknown(title);
          showNotice({ text, tone: 'error' });
        },
      );
    }

    showNotice({
      text: TEXT.deleting(title),
      actionLabel: TEXT.undo,
      onAction: () => resolveDeletion('cancel'),
    });
  }

  return (draftId, payload) => {
    const restoreEdit = createRestoreEdit(client.store.getState().replica.records, payload.eventId);
    if (!restoreEdit) {
      conversation.detachDraft();
      closeSheet();
      return scheduleDeletion(draftId, payload);
    }
    void conversation.confirmDraft((isStillShown) => {
      if (isStillShown) closeSheet();
      showNotice({
        text: DRAFT_TEXT.actions.deleteEvent.saved,
        actionLabel: TEXT.undo,
        onAction: () => submitEdit(restoreEdit),
      });
    });
  };
}
