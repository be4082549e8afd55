import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { Edit, SlotOffer } from '@daylark/core';
import { useLastSend } from '@Features/Sharing/hooks/useLastSend';
import { useClient } from '@Hooks/useClient';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import { showNotice } from '@Utils/showNotice';
import { useEffect, useEffectEvent, useState } from 'react';

type SentOffer = {
  offer: SlotOffer | undefined;
  label: string;
  setLabel: (label: string) => void;
  /** Also runs when the screen closes, by whatever means. */
  saveLabel: () => void;
  /** Null unless this offer is the latest one sent from this device, and is not yet booked. */
  undoSend: (() => void) | null;
};

const TEXT = SLOT_MESSAGE_TEXT.sent;

function getUndoneText(undoEdits: readonly Edit[]): string {
  const types = undoEdits.map(({ type }) => type);
  if (!types.includes('deleteSlotOffer')) return TEXT.restored;
  return types.includes('deleteBookingLink') ? TEXT.deletedWithLink : TEXT.deleted;
}

export function useSentOffer(offerId: string): SentOffer {
  const navigation = useNavigation();
  const { store } = useClient();
  const submitEdit = useSubmitEdit();
  const offer = useRecordTable('slotOffer').get(offerId);
  const [lastSend, setLastSend] = useLastSend();
  // Keeps the content in place during the exit transition after Undo.
  const [undoneOffer, setUndoneOffer] = useState<SlotOffer>();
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

  function undoSend(): void {
    if (!lastSend || !submitEdit(lastSend.undoEdits)) return;
    setUndoneOffer(offer);
    setLastSend(null);
    showNotice({ text: getUndoneText(lastSend.undoEdits) });
    navigation.goBack();
  }

  const canUndo = lastSend?.offerId === offerId && offer?.status !== 'accepted';

  return {
    offer: undoneOffer ?? offer,
    label: labelDraft ?? offer?.label ?? '',
    setLabel,
    saveLabel,
    undoSend: undoneOffer || canUndo ? undoSend : null,
  };
}
