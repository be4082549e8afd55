import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import type { AssistantDraft, ErrorCode, Handover } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useClient } from '@Hooks/useClient';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { getApiError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useRef, useState } from 'react';

import { type AssistantInput, fetchDraft, requestDraft, resolveDraft } from '../assistantApi';

/** Refusals that the user can act on. Any other failure is "Assistant unavailable". */
const EXPLAINED_ERROR_CODES: readonly (ErrorCode | undefined)[] = [
  'invalid_input',
  'invalid_audio',
  'invalid_state',
  'audio_too_long',
  'payload_too_large',
  'rate_limited',
];

export type AssistantProblem =
  'permissionDenied' | 'microphoneFailed' | 'offline' | 'dailyLimit' | 'unavailable';

type ConversationState = {
  draft?: AssistantDraft;
  /** The request that is being sent, or that failed. */
  input?: AssistantInput;
  activity?: 'sending' | 'confirming';
  /** Replaces the sheet's content. */
  problem?: AssistantProblem;
  /** Shown above the sheet's content. */
  errorText?: string;
};

export type Conversation = ConversationState & {
  /** The text field's value. It is kept until the server accepts it, also while the sheet is closed. */
  typedText: string;
  /** A Confirm of this draft got no answer, so the server may have saved it. */
  isSaveUnknown: boolean;
  setTypedText: (text: string) => void;
  /** The server decides whether `input` answers, corrects or replaces a pending draft. */
  sendInput: (input: AssistantInput) => Promise<void>;
  /** Calls `onSaved` once the change is in the app's records. */
  confirmDraft: (onSaved: (isStillShown: boolean) => void) => Promise<void>;
  /** Keeps `resetConversation` from cancelling the draft, which the caller then resolves. */
  detachDraft: () => void;
  setProblem: (problem: AssistantProblem | undefined) => void;
  /** Abandons any request, and cancels the pending draft. */
  resetConversation: () => void;
};

export function useConversation(onHandover: (handover: Handover) => void): Conversation {
  const api = useApiClient();
  const client = useClient();
  const openPaywall = useOpenPaywall();
  const [state, setState] = useState<ConversationState>({});
  const [typedText, setTypedText] = useState('');
  const [unansweredDraftId, setUnansweredDraftId] = useState<string>();
  const controllerRef = useRef<AbortController>(null);
  // A ref, because the callback that closes the sheet after Confirm is from an earlier render.
  const detachedDraftIdRef = useRef<string>(null);
  const { draft } = state;
  const pendingDraft = draft?.status === 'pending' ? draft : undefined;

  function replaceAbortSignal(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  function cancelPendingDraft(): void {
    if (!pendingDraft || pendingDraft.id === detachedDraftIdRef.current) return;
    // A draft that stays pending writes nothing, so a failure needs no report.
    resolveDraft(api, pendingDraft.id, 'cancel').catch(() => undefined);
  }

  function showDraft(nextDraft: AssistantDraft): void {
    const handover = nextDraft.actionType === 'query' ? nextDraft.payload.handover : undefined;
    setUnansweredDraftId(undefined);
    setState(handover || nextDraft.status === 'cancelled' ? {} : { draft: nextDraft });
    if (handover) onHandover(handover);
  }

  function detachDraft(): void {
    detachedDraftIdRef.current = pendingDraft?.id ?? null;
  }

  async function postInput(input: AssistantInput, onLimit?: () => void): Promise<void> {
    const signal = replaceAbortSignal();
    const draftId = pendingDraft?.id;
    setState({ draft, input, activity: 'sending' });
    try {
      showDraft(await requestDraft(api, input, { draftId, signal }));
      setTypedText((text) => (text.trim() === input.text ? '' : text));
    } catch (error) {
      if (signal.aborted) return;
      const code = getApiError(error)?.code;
      if (code === 'pro_required') {
        setState({ draft, input, problem: 'dailyLimit' });
        onLimit?.();
      } else if (EXPLAINED_ERROR_CODES.includes(code)) {
        setState({ draft, errorText: getErrorText(error) });
      } else {
        setState({ draft, input, problem: 'unavailable' });
      }
    }
  }

  function sendInput(input: AssistantInput): Promise<void> {
    return postInput(input, () =>
      openPaywall('assistantRequestsPerDay', () => void postInput(input)),
    );
  }

  const confirmDraft: Conversation['confirmDraft'] = async (onSaved) => {
    if (!pendingDraft) return;
    // Closing the sheet does not abort the write; `signal` only tells whether that happened.
    const signal = replaceAbortSignal();
    detachDraft();
    setState({ draft, activity: 'confirming' });
    try {
      await resolveDraft(api, pendingDraft.id, 'confirm');
      await client.requestSync();
      onSaved(!signal.aborted);
    } catch (error) {
      detachedDraftIdRef.current = null;
      const apiError = getApiError(error);
      setUnansweredDraftId(apiError ? undefined : pendingDraft.id);
      const unknownText = signal.aborted
        ? ASSISTANT_TEXT.closedSaveUnknown
        : ASSISTANT_TEXT.saveUnknown;
      const errorText = apiError ? getErrorText(error) : unknownText;
      const refreshedDraft =
        apiError?.code === 'plan_stale' &&
        (await fetchDraft(api, pendingDraft.id).catch(() => undefined));
      if (signal.aborted) showNotice({ text: errorText, tone: 'error' });
      else setState(refreshedDraft ? { draft: refreshedDraft } : { draft, errorText });
    }
  };

  return {
    ...state,
    typedText,
    isSaveUnknown: draft !== undefined && draft.id === unansweredDraftId,
    setTypedText,
    sendInput,
    confirmDraft,
    detachDraft,
    setProblem: (problem) => setState((current) => ({ draft: current.draft, problem })),
    resetConversation() {
      controllerRef.current?.abort();
      cancelPendingDraft();
      setState({});
    },
  };
}
