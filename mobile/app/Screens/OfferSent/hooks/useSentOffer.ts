import { useUndoEdit } from '@Components/SlotMessage/hooks/useUndoEdit';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { SlotOffer } from '@daylark/core';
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
  /** Null unless this offer is the latest one sent from this device. */
  undoSend: (() => void) | null;
};

const TEXT = SLOT_MESSAGE_TEXT.sent;

export function useSentOffer(offerId: string): SentOffer {
  const navigation = useNavigation();
  const { store } = useClient();
  const submitEdit = useSubmitEdit();
  const offer = useRecordTable('slotOffer').get(offerId);
  const [undoEdit, setUndoEdit] = useUndoEdit();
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
    if (!undoEdit || !submitEdit(undoEdit)) return;
    setUndoneOffer(offer);
    setUndoEdit(null);
    showNotice({ text: undoEdit.type === 'deleteSlotOffer' ? TEXT.deleted : TEXT.restored });
    navigation.goBack();
  }

  return {
    offer: undoneOffer ?? offer,
    label: labelDraft ?? offer?.label ?? '',
    setLabel,
    saveLabel,
    undoSend: undoneOffer || undoEdit?.id === offerId ? undoSend : null,
  };
}
