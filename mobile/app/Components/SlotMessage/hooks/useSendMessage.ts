import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ShareResult } from '@Types/services';
import { showNotice } from '@Utils/showNotice';
import { useCallback, useState } from 'react';

import type { SendMethod, SlotSelection } from '../types';
import type { MessageDraft } from './useMessageDraft';
import { useSaveOffer } from './useSaveOffer';

/** After this long without a response, the picks are checked against the cache. */
const SYNC_TIMEOUT_MS = 400;

type SendMessageOptions = {
  selection: SlotSelection;
  draft: MessageDraft;
  validatePicks: () => boolean;
  onInvalid: () => void;
  onDelivered: () => void;
  /** Called when the user leaves the success screen without undoing the send. */
  onSent: () => void;
};

export type MessageSender = {
  /** The method whose freshness check is running. */
  pendingMethod: SendMethod | null;
  /** Syncs, validates the picks, delivers the text and records the offer. Never rejects. */
  sendMessage: (method: SendMethod) => Promise<void>;
};

export function useSendMessage(options: SendMessageOptions): MessageSender {
  const { selection, draft, validatePicks, onInvalid, onDelivered, onSent } = options;
  const navigation = useNavigation<RootNavigation>();
  const { store, requestSync } = useClient();
  const { share, clipboard } = useServices();
  const saveOffer = useSaveOffer();
  const [pendingMethod, setPendingMethod] = useState<SendMethod | null>(null);

  // On a slow network, this sync finishes while the user is still picking.
  useFocusEffect(useCallback(() => void requestSync(), [requestSync]));

  function syncWithTimeout(): Promise<unknown> {
    const timeout = new Promise<void>((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
    return Promise.race([requestSync(), timeout]);
  }

  async function deliverText(method: SendMethod, text: string): Promise<ShareResult | 'failed'> {
    try {
      if (method === 'share') return await share.shareText(text);
      await clipboard.copyText(text);
      return 'shared';
    } catch {
      showNotice({ text: SLOT_MESSAGE_TEXT.failures[method], tone: 'error' });
      return 'failed';
    }
  }

  /** Defers `onSent` until the tabs regain focus, so that Undo returns to the same selection. */
  function showSuccessScreen(offerId: string, method: SendMethod): void {
    const getOfferMessage = (): string | undefined =>
      store.getState().replica.records.slotOffer.get(offerId)?.message;
    const sentMessage = getOfferMessage();
    const unsubscribe = navigation.getParent()?.addListener('focus', () => {
      unsubscribe?.();
      if (getOfferMessage() === sentMessage) onSent();
    });
    navigation.navigate('OfferSent', { offerId, method });
  }

  async function sendMessage(method: SendMethod): Promise<void> {
    if (pendingMethod) return;
    setPendingMethod(method);
    await syncWithTimeout();
    setPendingMethod(null);
    if (!navigation.isFocused()) return;
    if (!validatePicks()) return onInvalid();
    if ((await deliverText(method, draft.text)) !== 'shared') return;
    onDelivered();
    const offerId = saveOffer(selection, draft);
    if (offerId) showSuccessScreen(offerId, method);
  }

  return { pendingMethod, sendMessage };
}
