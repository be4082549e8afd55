import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import {
  type AnswerItem,
  type AssistantDraft,
  getDueDate,
  INPUT_LIMITS,
  isCompleteDraft,
  truncateText,
} from '@daylark/core';
import { usePlanChoices } from '@Features/Planning/usePlanChoices';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';

import { getSavedNotice } from '../getSavedNotice';
import type { Assistant } from './useAssistant';
import { useConfirmDeletionDraft } from './useConfirmDeletionDraft';

export type DraftActions = {
  confirmDraft: (draft: AssistantDraft) => void;
  /** Cancels the draft and opens the editor filled with it. */
  editDraft: (draft: AssistantDraft) => void;
  /** Opens an editor with the unsent or failed request as its title. */
  openEditor: (route: 'EventEditor' | 'TaskEditor') => void;
  openItem: (item: AnswerItem) => void;
};

/** The actions that leave the sheet. */
export function useDraftActions(assistant: Assistant): DraftActions {
  const { conversation, closeSheet } = assistant;
  const confirmDeletion = useConfirmDeletionDraft(assistant);
  const client = useClient();
  const now = useNow();
  const navigation = useNavigation<RootNavigation>();
  const { timeZone } = useUser();
  const { storeBlocks } = usePlanChoices();
  const events = useRecordTable('event');

  /** `start` is an instant or a date. */
  function toDateParams(start: string | undefined): { date?: string } {
    return { date: start && getDueDate(start, timeZone) };
  }

  function showCalendar(start: string | undefined): void {
    navigation.popTo('Tabs', { screen: 'Calendar', params: toDateParams(start) });
  }

  function showSavedChange({ id, actionType, payload }: AssistantDraft): void {
    if (actionType === 'createTask') navigation.navigate('TaskEditor', { taskId: id });
    else if (actionType === 'planWeek') showCalendar(payload.blocks?.[0]?.start);
    else if (actionType !== 'query') showCalendar(payload.start);
  }

  function confirmDraft(draft: AssistantDraft): void {
    if (!isCompleteDraft(draft) || draft.actionType === 'query') return;
    if (draft.actionType === 'deleteEvent') return confirmDeletion(draft.id, draft.payload);
    void conversation.confirmDraft((isStillShown) => {
      if (isStillShown) closeSheet();
      showNotice({
        ...getSavedNotice(draft, client.store.getState().replica, now),
        actionLabel: ASSISTANT_TEXT.view,
        onAction: () => showSavedChange(draft),
      });
    });
  }

  function editDraft({ id, actionType, payload }: AssistantDraft): void {
    closeSheet();
    switch (actionType) {
      case 'createEvent':
        return navigation.navigate('EventEditor', { initialFields: payload, newId: id });
      case 'createTask':
        return navigation.navigate('TaskEditor', { initialFields: payload, newId: id });
      case 'moveEvent': {
        const { eventId, start, end, allDay } = payload;
        const initialFields = start ? { start, end, allDay } : undefined;
        return navigation.navigate('EventEditor', { eventId, initialFields });
      }
      case 'deleteEvent':
        return navigation.navigate('EventEditor', { eventId: payload.eventId });
      case 'planWeek':
        return navigation.navigate('PlanReview', storeBlocks(payload.blocks ?? []));
      case 'query':
        return undefined;
    }
  }

  return {
    confirmDraft,
    editDraft,
    openEditor(route) {
      const text = conversation.input?.text ?? conversation.typedText;
      const title = truncateText(text, INPUT_LIMITS.titleLength);
      closeSheet();
      navigation.navigate(route, { initialFields: { title } });
    },
    openItem({ kind, id }) {
      closeSheet();
      if (kind === 'task') navigation.navigate('TaskEditor', { taskId: id });
      else showCalendar(events.get(id)?.start);
    },
  };
}
