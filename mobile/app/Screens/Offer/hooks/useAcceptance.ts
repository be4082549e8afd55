import {
  getDefaultOfferTitle,
  getNextWorkDate,
  getSlotStatus,
  getUser,
  getWorkDate,
  getWorkDay,
  getWorkPeriodOnDate,
  type Interval,
  listLineSlots,
  type OfferOption,
  type SlotAvailability,
  type SlotOffer,
  toInstant,
} from '@daylark/core';
import { useFailedEdits } from '@Features/Sync/useFailedEdits';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useSync } from '@Hooks/useSync';
import { createId } from '@Utils/createId';
import { createSlot } from '@Utils/createSlot';
import { useEffect, useState } from 'react';

/** After this time a slow pull no longer blocks the form; the server still checks the slot. */
const CHECK_TIMEOUT_MS = 1500;

export type Acceptance = {
  /** The option being accepted, with its current status. Undefined while the form is closed. */
  option: OfferOption | undefined;
  /** Whether `option` is a joined range with several starts. */
  isRange: boolean;
  /** Whether the form is open for a time that the recipient suggested. */
  isSuggestion: boolean;
  /** The event's time. Null until a start inside a joined range is chosen. */
  slot: (Interval & SlotAvailability) | null;
  title: string;
  defaultTitle: string;
  isChecking: boolean;
  isBlocked: boolean;
  openForm: (option: OfferOption) => void;
  openSuggestionForm: () => void;
  closeForm: () => void;
  selectSlot: (slot: Interval) => void;
  setTitle: (title: string) => void;
  submitForm: () => void;
};

export function useAcceptance(
  offer: SlotOffer,
  options: readonly OfferOption[],
  onAccepted: (eventId: string) => void,
): Acceptance {
  const records = useRecords();
  const now = useNow();
  const submitEdit = useSubmitEdit();
  const { syncRecords, isSyncing } = useSync();
  const { failedEdits, discardEdit } = useFailedEdits();
  // A number is the start of the option being accepted; null closes the form.
  const [formTarget, setFormTarget] = useState<number | 'suggestion' | null>(null);
  const [slot, selectSlot] = useState<Interval | null>(null);
  const [typedTitle, setTitle] = useState<string | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const defaultTitle = getDefaultOfferTitle(offer);
  const title = typedTitle ?? defaultTitle;
  const option = options.find(({ start }) => start === formTarget);
  const isSuggestion = formTarget === 'suggestion';
  const isRange = (line: Interval): boolean => listLineSlots(offer, line).length > 1;

  useEffect(() => {
    if (formTarget === null) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), CHECK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [formTarget]);

  function showForm(target: number | 'suggestion', initialSlot: Interval | null): void {
    setFormTarget(target);
    selectSlot(initialSlot);
    setHasTimedOut(false);
    void syncRecords();
  }

  return {
    option,
    isSuggestion,
    isRange: option !== undefined && isRange(option),
    slot: slot && { ...slot, ...getSlotStatus(records, slot, now) },
    title,
    defaultTitle,
    isChecking: isSyncing,
    isBlocked: isSyncing && !hasTimedOut,
    selectSlot,
    setTitle,
    openForm: (line) => showForm(line.start, isRange(line) ? null : line),
    openSuggestionForm() {
      const user = getUser(records);
      const nextDate = getNextWorkDate(getWorkDate(now, user), user);
      const nextWorkStart = getWorkPeriodOnDate(getWorkDay(nextDate, user)).start;
      const start = options.flatMap(({ freeSlots }) => freeSlots)[0]?.start ?? nextWorkStart;
      showForm('suggestion', createSlot(start, offer.durationMin));
    },
    closeForm: () => setFormTarget(null),
    submitForm() {
      if (!slot) return;
      const eventId = createId();
      const fields = {
        eventId,
        start: toInstant(slot.start),
        ...(isSuggestion && { end: toInstant(slot.end) }),
        title: title.trim() || defaultTitle,
      };
      if (!submitEdit({ type: 'acceptSlotOffer', id: offer.id, fields })) return;
      // This acceptance supersedes any that the server rejected.
      for (const { key, edit } of failedEdits) {
        if (edit.type === 'acceptSlotOffer' && edit.id === offer.id) discardEdit(key);
      }
      setFormTarget(null);
      onAccepted(eventId);
    },
  };
}
