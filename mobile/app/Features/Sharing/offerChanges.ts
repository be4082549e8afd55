import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import {
  type BookingLink,
  type Edit,
  type EditFields,
  filterRecords,
  getHoldExpiry,
  getUser,
  isSlotRange,
  type RecordSet,
  type SlotOffer,
  toInstant,
  toInstantRange,
} from '@daylark/core';
import { createId } from '@Utils/createId';

import type { MessageSettings, SlotSelection } from './types';

export type ReversibleEdit = { edit: Edit; undoEdit: Edit };

export type OutgoingOffer = {
  id: string;
  selection: SlotSelection;
  settings: MessageSettings;
};

/** The id of the offer being sent again, unless it was accepted or deleted meanwhile. */
export function findRefillableOfferId(
  offers: RecordSet['slotOffer'],
  { offerId }: SlotSelection,
): string | undefined {
  const offer = offerId ? offers.get(offerId) : undefined;
  return offer?.status === 'accepted' ? undefined : offer?.id;
}

export function findOfferLink(
  links: RecordSet['bookingLink'],
  offerId: string | undefined,
): BookingLink | undefined {
  return filterRecords(links, (link) => link.offerId === offerId)[0];
}

/** Creates the offer, or replaces the times of the existing one with the same `id`. */
export function createOfferEdit(
  records: RecordSet,
  { id, selection, settings }: OutgoingOffer,
  { message, sentTime }: { message: string; sentTime: number },
): ReversibleEdit {
  const { selectedSlots, query, offerId: sourceOfferId } = selection;
  const holdExpiry = getHoldExpiry(sentTime, getUser(records));
  const fields: EditFields<'createSlotOffer'> = {
    slots: selectedSlots.map(toInstantRange),
    durationMin: query.durationMin,
    isJoined: selectedSlots.some((slot) => isSlotRange(slot, query.durationMin)),
    windows: [...query.windows],
    includesWeekends: query.includesWeekends,
    recipientTimeZone: query.recipientTimeZone,
    message,
    holdUntil: settings.holdsSlots ? toInstant(holdExpiry) : null,
    sentAt: toInstant(sentTime),
  };

  const offer = records.slotOffer.get(id);
  if (!offer) {
    const label = sourceOfferId ? records.slotOffer.get(sourceOfferId)?.label : query.recipientName;
    return {
      edit: { type: 'createSlotOffer', id, fields: { ...fields, label } },
      undoEdit: { type: 'deleteSlotOffer', id, fields: {} },
    };
  }
  const update: EditFields<'updateSlotOffer'> = { ...fields, status: 'open' };
  const fieldNames = Object.keys(update) as (keyof SlotOffer)[];
  const previousFields = Object.fromEntries(fieldNames.map((name) => [name, offer[name]]));
  return {
    edit: { type: 'updateSlotOffer', id, fields: update },
    undoEdit: { type: 'updateSlotOffer', id, fields: previousFields },
  };
}

/** Creates the offer's single-use link, or updates the existing one, which keeps its URL. */
export function createLinkEdit(records: RecordSet, offer: OutgoingOffer): ReversibleEdit {
  const { durationMin } = offer.selection.query;
  const link = findOfferLink(records.bookingLink, offer.id);
  const id = link?.id ?? createId();
  if (link) {
    return {
      edit: { type: 'updateBookingLink', id, fields: { durationMin, active: true } },
      undoEdit: {
        type: 'updateBookingLink',
        id,
        fields: { durationMin: link.durationMin, active: link.active },
      },
    };
  }
  const fields = { title: SLOT_MESSAGE_TEXT.link.guestTitle, durationMin, offerId: offer.id };
  return {
    edit: { type: 'createBookingLink', id, fields },
    undoEdit: { type: 'deleteBookingLink', id, fields: {} },
  };
}
