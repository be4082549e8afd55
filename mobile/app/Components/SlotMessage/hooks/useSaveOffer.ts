import {
  type EditFields,
  getHoldExpiry,
  type SlotOffer,
  toInstant,
  toInstantRange,
} from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import { createId } from '@Utils/createId';

import type { SlotSelection } from '../types';
import type { MessageDraft } from './useMessageDraft';
import { type UndoEdit, useUndoEdit } from './useUndoEdit';

type OfferUpdate = EditFields<'updateSlotOffer'>;

/** Records a delivered message. Returns the offer's id, or null if the edit was refused. */
type SaveOffer = (selection: SlotSelection, draft: MessageDraft) => string | null;

function createInverseEdit(offer: SlotOffer, update: OfferUpdate): UndoEdit {
  const fieldNames = Object.keys(update) as (keyof SlotOffer)[];
  const fields = Object.fromEntries(fieldNames.map((name) => [name, offer[name]]));
  return { type: 'updateSlotOffer', id: offer.id, fields };
}

export function useSaveOffer(): SaveOffer {
  const { store } = useClient();
  const { clock } = useServices();
  const { timeZone } = useUser();
  const submitEdit = useSubmitEdit();
  const [, setUndoEdit] = useUndoEdit();

  return ({ picks, query, offerId }, { text, settings }) => {
    const sentTime = clock.now();
    const fields: EditFields<'createSlotOffer'> = {
      slots: picks.map(toInstantRange),
      durationMin: query.durationMin,
      isJoined: settings.joinsAdjacent,
      windows: [...query.windows],
      includesWeekends: query.includesWeekends,
      recipientTimeZone: query.recipientTimeZone,
      message: text,
      holdUntil: settings.holdsSlots ? toInstant(getHoldExpiry(sentTime, timeZone)) : null,
      sentAt: toInstant(sentTime),
    };

    // An offer that was accepted or deleted meanwhile cannot take new slots.
    const offer = offerId ? store.getState().replica.records.slotOffer.get(offerId) : undefined;
    if (offer && offer.status !== 'accepted') {
      const update: OfferUpdate = { ...fields, status: 'open' };
      if (!submitEdit({ type: 'updateSlotOffer', id: offer.id, fields: update })) return null;
      setUndoEdit(createInverseEdit(offer, update));
      return offer.id;
    }

    const id = createId();
    if (!submitEdit({ type: 'createSlotOffer', id, fields: { ...fields, label: offer?.label } })) {
      return null;
    }
    setUndoEdit({ type: 'deleteSlotOffer', id, fields: {} });
    return id;
  };
}
