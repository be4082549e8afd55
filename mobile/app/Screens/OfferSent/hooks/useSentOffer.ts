import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { Edit, SlotOffer } from '@daylark/core';
import { waitWithTimeout } from '@Features/Sharing/checkCalendars';
import { useLastSend } from '@Features/Sharing/hooks/useLastSend';
import { findOfferLink } from '@Features/Sharing/offerChanges';
import { useClient } from '@Hooks/useClient';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import { selectIsSyncInterrupted } from '@Store/selectors';
import { showNotice } from '@Utils/showNotice';
import { useEffect, useEffectEvent, useState } from 'react';

type SentOffer = {
  offer: SlotOffer | undefined;
  label: string;
  setLabel: (label: string) => void;
  /** Also runs when the screen closes, by whatever means. */
  saveLabel: () => void;
  /** Null unless this offer is the latest one sent from this device, and is not yet booked. */
  undoSend: (() => Promise<void>) | null;
  isUndoing: boolean;
};

const TEXT = SLOT_MESSAGE_TEXT.sent;
const PULL_TIMEOUT_MS = 3_000;

function getUndoneText(undoEdits: readonly Edit[]): string {
  const types = undoEdits.map(({ type }) => type);
  if (!types.includes('deleteSlotOffer')) return TEXT.restored;
  return types.includes('deleteBookingLink') ? TEXT.deletedWithLink : TEXT.deleted;
}

export function useSentOffer(offerId: string): SentOffer {
  const navigation = useNavigation();
  const { store, requestSync } = useClient();
  const submitEdit = useSubmitEdit();
  const offer = useRecordTable('slotOffer').get(offerId);
  const [lastSend, setLastSend] = useLastSend();
  // Keeps the content in place during the exit transition after Undo.
  const [undoneOffer, setUndoneOffer] = useState<SlotOffer>();
  const [isUndoing, setIsUndoing] = useState(false);
  const [labelDraft, setLabel] = useState<string | null>(null);

  function saveLabel(): void {
    const currentOffer = store.getState().replica.records.slotOffer.get(offerId);
    if (!currentOffer || labelDraft === null) return;
    const label = labelDraft.trim() || null;
    if (label === currentOffer.label) return;
    submitEdit({ type: 'updateSlotOffer', id: offerId, fields: { label } });
  }

  const handleBeforeRemove = useEffectEvent(saveLabel);
  useEffect(() => navigation.addListener('beforeRemove', () => handleBeforeRemove()), [navigation]);

  /** Resolves to false if a guest's booking may be unknown to this device. */
  async function pullBookings(): Promise<boolean> {
    if (!findOfferLink(store.getState().replica.records.bookingLink, offerId)) return true;
    setIsUndoing(true);
    const isFinished = await waitWithTimeout(requestSync(), PULL_TIMEOUT_MS);
    setIsUndoing(false);
    return isFinished && !selectIsSyncInterrupted(store.getState());
  }

  async function undoSend(): Promise<void> {
    const isCurrent = await pullBookings();
    // The screen now shows the booking.
    if (store.getState().replica.records.slotOffer.get(offerId)?.status === 'accepted') return;
    if (!lastSend || !submitEdit(lastSend.undoEdits)) return;
    setUndoneOffer(offer);
    setLastSend(null);
    showNotice({ text: isCurrent ? getUndoneText(lastSend.undoEdits) : TEXT.unconfirmed });
    if (navigation.isFocused()) navigation.goBack();
  }

  const canUndo = lastSend?.offerId === offerId && offer?.status !== 'accepted';

  return {
    offer: undoneOffer ?? offer,
    label: labelDraft ?? offer?.label ?? '',
    setLabel,
    saveLabel,
    isUndoing,
    undoSend: undoneOffer || canUndo ? undoSend : null,
  };
}
