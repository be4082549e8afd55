import { OFFERS_TEXT } from '@Constants/Text/offers';
import {
  getNextWorkStart,
  getSlotStatus,
  getUser,
  type Interval,
  listLineSlots,
  type OfferOption,
  type SlotAvailability,
  type SlotOffer,
} from '@daylark/core';
import { type MeetingDetails, useMeetingDetails } from '@Features/Offers/useMeetingDetails';
import { type CalendarCheck, useCalendarCheck } from '@Features/Sharing/hooks/useCalendarCheck';
import { useFailedEdits } from '@Features/Sync/useFailedEdits';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { createId } from '@Utils/createId';
import { createSlot } from '@Utils/createSlot';
import { useRef, useState } from 'react';

export type Acceptance = {
  /** The option being accepted, with its current status. Undefined while the form is closed. */
  option: OfferOption | undefined;
  /** Whether `option` is a range with several starts. */
  isRange: boolean;
  /** Whether the form is open for a time that the recipient suggested. */
  isSuggestion: boolean;
  /** The event's time. Null until a start inside a range is chosen. */
  slot: (Interval & SlotAvailability) | null;
  details: MeetingDetails;
  check: CalendarCheck;
  isSubmitting: boolean;
  openForm: (option: OfferOption) => void;
  openSuggestionForm: () => void;
  closeForm: () => void;
  selectSlot: (slot: Interval) => void;
  /** Checks the calendars first. Only conflicts that the form already shows are accepted. */
  submitForm: () => Promise<void>;
};

export function useAcceptance(
  offer: SlotOffer,
  options: readonly OfferOption[],
  onAccepted: (eventId: string) => void,
): Acceptance {
  const records = useRecords();
  const now = useNow();
  const { store } = useClient();
  const { clock } = useServices();
  const submitEdit = useSubmitEdit();
  const details = useMeetingDetails(offer);
  const { failedEdits, discardEdit } = useFailedEdits();
  // A number is the start of the option being accepted; null closes the form.
  const [formTarget, setFormTarget] = useState<number | 'suggestion' | null>(null);
  const [chosenSlot, setChosenSlot] = useState<Interval | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // Counts the changes of time, each of which cancels a submission whose check is still running.
  const changeCountRef = useRef(0);
  const option = options.find(({ start }) => start === formTarget);
  const slot = chosenSlot && { ...chosenSlot, ...getSlotStatus(records, chosenSlot, now) };
  const check = useCalendarCheck(chosenSlot ? [chosenSlot] : options);
  const isRange = (line: Interval): boolean => listLineSlots(offer, line).length > 1;

  function showForm(target: typeof formTarget, nextSlot: Interval | null): void {
    changeCountRef.current += 1;
    setFormTarget(target);
    setChosenSlot(nextSlot);
  }

  async function submitForm(): Promise<void> {
    if (!slot || isSubmitting) return;
    const changeCount = changeCountRef.current;
    setIsSubmitting(true);
    const isVerified = await check.verifyTimes({
      confirmLabel: OFFERS_TEXT.accept.bookAnyway,
      validate() {
        const { status, conflicts } = getSlotStatus(
          store.getState().replica.records,
          slot,
          clock.now(),
        );
        const hasNewConflict = conflicts.some(
          ({ id }) => !slot.conflicts.some((shown) => shown.id === id),
        );
        return changeCount === changeCountRef.current && status !== 'past' && !hasNewConflict;
      },
    });
    setIsSubmitting(false);
    const eventId = createId();
    const allowsOverlap = slot.status === 'taken';
    if (!isVerified || !submitEdit(details.createEdits(eventId, slot, { allowsOverlap }))) return;
    // This acceptance supersedes any that the server rejected.
    for (const { key, edit } of failedEdits) {
      if (edit.type === 'acceptSlotOffer' && edit.id === offer.id) discardEdit(key);
    }
    setFormTarget(null);
    onAccepted(eventId);
  }

  return {
    option,
    isSuggestion: formTarget === 'suggestion',
    isRange: option !== undefined && isRange(option),
    slot,
    details,
    check,
    isSubmitting,
    selectSlot: (nextSlot) => showForm(formTarget, nextSlot),
    openForm: (line) => showForm(line.start, isRange(line) ? null : line),
    openSuggestionForm() {
      const start =
        options.flatMap(({ freeSlots }) => freeSlots)[0]?.start ??
        getNextWorkStart(now, getUser(records));
      showForm('suggestion', createSlot(start, offer.durationMin));
    },
    closeForm: () => showForm(null, chosenSlot),
    submitForm,
  };
}
