import { useConfirmDeletion } from '@Components/Editor/useConfirmDeletion';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { type EditFields, type SlotOffer } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import { showNotice } from '@Utils/showNotice';

const TEXT = OFFERS_TEXT.offer;

type OfferActions = {
  setLabel: (label: string) => boolean;
  closeOffer: () => void;
  reopenOffer: () => void;
  undoAcceptance: (eventId: string) => void;
  deleteOffer: () => void;
};

export function useOfferActions({ id, eventId }: SlotOffer): OfferActions {
  const navigation = useNavigation();
  const submitEdit = useSubmitEdit();
  const confirmDeletion = useConfirmDeletion();

  function updateOffer(fields: EditFields<'updateSlotOffer'>): boolean {
    return submitEdit({ type: 'updateSlotOffer', id, fields });
  }

  return {
    setLabel: (label) => updateOffer({ label: label.trim() || null }),
    closeOffer() {
      if (!updateOffer({ status: 'closed' })) return;
      showNotice({
        text: TEXT.closed,
        actionLabel: TEXT.undo,
        onAction: () => updateOffer({ status: 'open' }),
      });
    },
    reopenOffer: () => updateOffer({ status: 'open' }),
    undoAcceptance(acceptedEventId) {
      submitEdit([
        { type: 'deleteEvent', id: acceptedEventId, fields: {} },
        { type: 'updateSlotOffer', id, fields: { status: 'open' } },
      ]);
    },
    deleteOffer() {
      void confirmDeletion(
        {
          edit: { type: 'deleteSlotOffer', id, fields: {} },
          title: TEXT.deleteTitle,
          text: eventId ? TEXT.deleteAcceptedText : TEXT.deleteText,
          deletedText: TEXT.deleted,
        },
        () => navigation.goBack(),
      );
    },
  };
}
