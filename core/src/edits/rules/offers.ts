import { findConflicts } from '../../availability/index.ts';
import { findOfferedSlot } from '../../offers/index.ts';
import { DomainError, type SlotOffer } from '../../schemas/index.ts';
import { type Instant, type Interval, toInterval } from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { hasStartedBeforeArrival, START_GRACE_MS } from './availability.ts';

/**
 * Holds are not checked: of two recipients who were offered one time, the first answer takes it.
 */
export function getAcceptableSlot(
  context: EditContext,
  offer: SlotOffer,
  {
    start,
    end,
    allowsOverlap,
    acceptedAt = context.nowInstant,
  }: { start: Instant; end?: Instant; allowsOverlap?: boolean; acceptedAt?: Instant },
): Interval {
  const slot = end ? toInterval({ start, end }) : findOfferedSlot(offer, Date.parse(start));
  if (!slot) {
    const message = `start: slotOffer ${offer.id} has no slot that starts at ${start}.`;
    throw new DomainError('invalid_state', message, 'start');
  }
  const isPast = slot.start < Date.parse(acceptedAt) - START_GRACE_MS;
  const isTaken =
    !allowsOverlap &&
    !hasStartedBeforeArrival(context, slot) &&
    findConflicts(context.initialRecords, slot).length > 0;
  if (isPast || isTaken) {
    throw new DomainError('slot_taken', 'start: the slot is past or no longer free.', 'start');
  }
  return slot;
}

/** Closes the accepted offer of an event that was deleted, here or at its provider. */
export function closeOfferOfEvent(context: EditContext, eventId: string): void {
  for (const { id } of context.listByField('slotOffer', 'eventId', [eventId])) {
    context.updateRecord('slotOffer', id, { status: 'closed', eventId: null });
  }
}
