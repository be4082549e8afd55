import type { SlotOffer } from '@daylark/core';
import { useLastSend } from '@Features/Sharing/hooks/useLastSend';
import { useUndoSend } from '@Features/Sharing/hooks/useUndoSend';
import { useClient } from '@Hooks/useClient';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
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

export function useSentOffer(offerId: string): SentOffer {
  const navigation = useNavigation();
  const { store } = useClient();
  const submitEdit = useSubmitEdit();
  const offer = useRecordTable('slotOffer').get(offerId);
  const [lastSend] = useLastSend();
  const { undoSend } = useUndoSend();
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

  async function undoLastSend(): Promise<void> {
    if (!lastSend || isUndoing) return;
    setIsUndoing(true);
    setUndoneOffer(offer);
    // After a guest's booking nothing is undone, and the screen shows the booking.
    if (!(await undoSend(lastSend))) setUndoneOffer(undefined);
    else if (navigation.isFocused()) navigation.goBack();
    setIsUndoing(false);
  }

  const canUndo = lastSend?.offerId === offerId && offer?.status !== 'accepted';

  return {
    offer: undoneOffer ?? offer,
    label: labelDraft ?? offer?.label ?? '',
    setLabel,
    saveLabel,
    isUndoing,
    undoSend: undoneOffer || canUndo ? undoLastSend : null,
  };
}
