import { getUser } from '../../records/index.ts';
import {
  DomainError,
  emptySchema,
  offerAcceptanceSchema,
  slotOfferSchema,
  slotOfferUpdateSchema,
} from '../../schemas/index.ts';
import { toInstantRange } from '../../time/index.ts';
import { getDefaultOfferTitle } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import { insertEvent } from '../rules/events.ts';
import { getAcceptableSlot } from '../rules/offers.ts';

function createAcceptedError(id: string): DomainError {
  return new DomainError('invalid_state', `id: slotOffer ${id} is already accepted.`, 'id');
}

const createSlotOffer = defineEdit({
  entity: 'slotOffer',
  method: 'POST',
  path: '/v1/slot-offers',
  schema: slotOfferSchema,
  // The message is already sent, so a slot that is taken or past by now does not refuse the record.
  applyRule(context, id, fields) {
    context.insertRecord('slotOffer', {
      id,
      userId: getUser(context.initialRecords).id,
      label: fields.label ?? null,
      slots: fields.slots,
      durationMin: fields.durationMin,
      isJoined: fields.isJoined ?? false,
      windows: fields.windows ?? [],
      includesWeekends: fields.includesWeekends ?? false,
      recipientTimeZone: fields.recipientTimeZone ?? null,
      message: fields.message,
      status: 'open',
      holdUntil: fields.holdUntil ?? null,
      eventId: null,
      sentAt: fields.sentAt ?? context.nowInstant,
    });
  },
});

const updateSlotOffer = defineEdit({
  entity: 'slotOffer',
  method: 'PATCH',
  path: '/v1/slot-offers/:id',
  schema: slotOfferUpdateSchema,
  applyRule(context, id, { status, ...fields }) {
    const isAccepted = context.getRecord('slotOffer', id).status === 'accepted';
    if (isAccepted && (status === 'open' || fields.slots)) throw createAcceptedError(id);
    context.updateRecord('slotOffer', id, fields);
    // Closing an offer that another device has accepted leaves it accepted.
    if (status && !isAccepted) context.updateRecord('slotOffer', id, { status });
  },
});

/** Deletes the offer's single-use link too. The event of an accepted offer remains. */
const deleteSlotOffer = defineEdit({
  entity: 'slotOffer',
  method: 'DELETE',
  path: '/v1/slot-offers/:id',
  schema: emptySchema,
  applyRule(context, id) {
    context.deleteRecord('slotOffer', context.getRecord('slotOffer', id).id);
    for (const link of context.listByField('bookingLink', 'offerId', [id])) {
      context.deleteRecord('bookingLink', link.id);
    }
  },
});

/** To undo it, delete the event and then set the offer's `status` to `open`. */
const acceptSlotOffer = defineEdit({
  entity: 'slotOffer',
  method: 'POST',
  path: '/v1/slot-offers/:id/accept',
  schema: offerAcceptanceSchema,
  applyRule(context, id, { eventId, title, calendarId, location, ...choice }) {
    const offer = context.getRecord('slotOffer', id);
    if (offer.status === 'accepted') {
      // A second device reports the same answer under its own `eventId`.
      const acceptedStart = context.findRecord('event', offer.eventId)?.start;
      if (eventId === offer.eventId || choice.start === acceptedStart) return;
      throw createAcceptedError(id);
    }
    const slot = getAcceptableSlot(context, offer, choice);
    context.assertIdUnused('block', eventId);
    insertEvent(context, eventId, {
      title: title ?? getDefaultOfferTitle(offer),
      calendarId,
      location,
      ...toInstantRange(slot),
    });
    context.updateRecord('slotOffer', id, { status: 'accepted', eventId });
  },
});

export const offerEdits = { createSlotOffer, updateSlotOffer, deleteSlotOffer, acceptSlotOffer };
