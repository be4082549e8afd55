import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { type Edit, listHoldRisks, type RecordSet } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useFirstSuccess } from '@Hooks/useFirstSuccess';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import { selectRecords } from '@Store/selectors';
import type { RootNavigation } from '@Types/navigation';
import type { ShareResult } from '@Types/services';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { useLayoutEffect, useRef, useState } from 'react';

import {
  createOfferEdit,
  findOfferLink,
  findRefillableOfferId,
  type OutgoingOffer,
} from '../offerChanges';
import { saveOfferStyle } from '../offerStyles';
import type { SendMethod, SlotSelection } from '../types';
import type { CalendarCheck } from './useCalendarCheck';
import { useLastSend } from './useLastSend';
import type { MessageDraft } from './useMessageDraft';
import { usePublishOffer } from './usePublishOffer';
import { useUndoSend } from './useUndoSend';

type SendMessageOptions = {
  selection: SlotSelection;
  draft: MessageDraft;
  check: CalendarCheck;
  validateSelection: () => boolean;
  /** Makes the selected slots manual, so that preselection does not move off them once they are offered. */
  pinSelection: () => void;
  onInvalid: () => void;
  onDelivered: () => void;
  /** Called after a send, or when the user leaves its success screen without undoing it. */
  onSent: () => void;
};

export type MessageSender = {
  /** The method whose freshness check or link creation is running. */
  pendingMethod: SendMethod | null;
  /** Syncs, validates the selected slots, delivers the text and records the offer. Never rejects. */
  sendMessage: (method: SendMethod) => Promise<void>;
};

export function useSendMessage(options: SendMessageOptions): MessageSender {
  const {
    selection,
    draft,
    check,
    validateSelection,
    pinSelection,
    onInvalid,
    onDelivered,
    onSent,
  } = options;
  const navigation = useNavigation<RootNavigation>();
  const client = useClient();
  const { share, clipboard, clock } = useServices();
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();
  const publishOffer = usePublishOffer();
  const [, setLastSend] = useLastSend();
  const recordSuccess = useFirstSuccess('Send');
  const { showSentNotice } = useUndoSend();
  const [pendingMethod, setPendingMethod] = useState<SendMethod | null>(null);

  const text = draft.formatMessage(null);
  const latestTextRef = useRef(text);
  useLayoutEffect(() => {
    latestTextRef.current = text;
  });

  function getRecords(): RecordSet {
    return client.store.getState().replica.records;
  }

  function createOutgoingOffer(): OutgoingOffer {
    const id = findRefillableOfferId(getRecords().slotOffer, selection) ?? createId();
    return { id, selection, settings: draft.settings };
  }

  async function deliverText(method: SendMethod, message: string): Promise<ShareResult | 'failed'> {
    try {
      if (method === 'share') return await share.shareText(message);
      await clipboard.copyText(message);
      return 'shared';
    } catch {
      showNotice({ text: SLOT_MESSAGE_TEXT.failures[method], tone: 'error' });
      return 'failed';
    }
  }

  /** The success screen defers `onSent` until the tabs regain focus, so that Undo returns to the same selection. */
  function confirmSend(
    offerId: string,
    method: SendMethod,
    undoEdits: Edit[],
    hasEarlierLink = false,
  ): void {
    setLastSend({ offerId, undoEdits });
    saveOfferStyle(client, { offerId, style: draft.settings.style });
    // The screen also warns that an earlier message's link still takes bookings.
    if (!recordSuccess() && !hasEarlierLink) {
      showSentNotice({ offerId, undoEdits }, method);
      return onSent();
    }
    const getOfferMessage = (): string | undefined => getRecords().slotOffer.get(offerId)?.message;
    const sentMessage = getOfferMessage();
    const unsubscribe = navigation.getParent()?.addListener('focus', () => {
      unsubscribe?.();
      if (getOfferMessage() === sentMessage) onSent();
    });
    navigation.navigate('OfferSent', { offerId, method });
  }

  async function sendWithoutLink(method: SendMethod): Promise<void> {
    if ((await deliverText(method, text)) !== 'shared') return;
    onDelivered();
    const offer = createOutgoingOffer();
    const sent = { message: text, sentTime: clock.now() };
    const { edit, undoEdit } = createOfferEdit(getRecords(), offer, sent);
    const hasEarlierLink = Boolean(findOfferLink(getRecords().bookingLink, offer.id));
    if (submitEdit(edit)) confirmSend(offer.id, method, [undoEdit], hasEarlierLink);
  }

  async function sendWithLink(method: SendMethod): Promise<void> {
    const offer = createOutgoingOffer();
    pinSelection();
    setPendingMethod(method);
    const published = await publishOffer(offer, draft.formatMessage);
    setPendingMethod(null);
    if (!published) {
      const isConfirmed = navigation.isFocused() && (await confirm(SLOT_MESSAGE_TEXT.link.failure));
      if (isConfirmed && validateSelection()) await sendWithoutLink(method);
      return;
    }
    if (navigation.isFocused() && (await deliverText(method, published.message)) === 'shared') {
      onDelivered();
      confirmSend(offer.id, method, published.undoEdits);
    } else {
      submitEdit(published.undoEdits);
    }
  }

  /** Resolves to true at once unless holding the selected slots puts a deadline at risk. */
  async function confirmRisks(confirmLabel: string): Promise<boolean> {
    if (!draft.settings.holdsSlots) return true;
    const now = clock.now();
    const records = selectRecords(client.store.getState(), now);
    const risks = listHoldRisks(records, selection.selectedSlots, { ...selection, now });
    const [risk] = risks;
    if (!risk) return true;
    const taskTitle = records.task.get(risk.taskId)?.title ?? '';
    const text = SLOT_MESSAGE_TEXT.risk.formatText(taskTitle, risk, risks.length - 1);
    return confirm({ title: SLOT_MESSAGE_TEXT.risk.title, text, confirmLabel });
  }

  async function sendMessage(method: SendMethod): Promise<void> {
    if (pendingMethod) return;
    setPendingMethod(method);
    const confirmLabel = SLOT_MESSAGE_TEXT.check[method === 'copy' ? 'copyAnyway' : 'sendAnyway'];
    const isVerified = await check.verifyTimes({
      confirmLabel,
      validate() {
        // An edit during the check cancels the send, which would deliver the earlier text.
        if (latestTextRef.current !== text) return false;
        const isValid = validateSelection();
        if (!isValid) onInvalid();
        return isValid;
      },
    });
    setPendingMethod(null);
    if (!isVerified || !(await confirmRisks(confirmLabel))) return;
    await (draft.includesLink ? sendWithLink(method) : sendWithoutLink(method));
  }

  return { pendingMethod, sendMessage };
}
