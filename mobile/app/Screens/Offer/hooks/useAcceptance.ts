import {
  getDefaultOfferTitle,
  getSlotStatus,
  type Interval,
  listLineSlots,
  type OfferOption,
  type SlotAvailability,
  type SlotOffer,
  toInstant,
} from '@daylark/core';
import { useFailedEdits } from '@Hooks/useFailedEdits';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useSync } from '@Hooks/useSync';
import { createId } from '@Utils/createId';
import { useEffect, useState } from 'react';

/** After this time a slow pull no longer blocks the form; the server still checks the slot. */
const CHECK_TIMEOUT_MS = 1500;

export type Acceptance = {
  /** The option being accepted, with its current status. Undefined while the form is closed. */
  option: OfferOption | undefined;
  /** Whether `option` is a joined range with several starts. */
  isRange: boolean;
  /** The event's time. Null until a start inside a joined range is chosen. */
  slot: (Interval & SlotAvailability) | null;
  title: string;
  defaultTitle: string;
  isChecking: boolean;
  isBlocked: boolean;
  openForm: (option: OfferOption) => void;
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
  const { pullChanges, isSyncing } = useSync();
  const { failedEdits, discardEdit } = useFailedEdits();
  const [optionStart, setOptionStart] = useState<number | null>(null);
  const [slot, selectSlot] = useState<Interval | null>(null);
  const [typedTitle, setTitle] = useState<string | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const defaultTitle = getDefaultOfferTitle(offer);
  const title = typedTitle ?? defaultTitle;
  const option = options.find(({ start }) => start === optionStart);
  const isRange = (line: Interval): boolean => listLineSlots(offer, line).length > 1;

  useEffect(() => {
    if (optionStart === null) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), CHECK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [optionStart]);

  return {
    option,
    isRange: option !== undefined && isRange(option),
    slot: slot && { ...slot, ...getSlotStatus(records, slot, now) },
    title,
    defaultTitle,
    isChecking: isSyncing,
    isBlocked: isSyncing && !hasTimedOut,
    selectSlot,
    setTitle,
    openForm(line) {
      setOptionStart(line.start);
      selectSlot(isRange(line) ? null : line);
      setHasTimedOut(false);
      void pullChanges();
    },
    closeForm: () => setOptionStart(null),
    submitForm() {
      if (!slot) return;
      const eventId = createId();
      const fields = {
        eventId,
        start: toInstant(slot.start),
        acceptedAt: toInstant(now),
        title: title.trim() || defaultTitle,
      };
      if (!submitEdit({ type: 'acceptSlotOffer', id: offer.id, fields })) return;
      // This acceptance supersedes any that the server rejected.
      for (const { key, edit } of failedEdits) {
        if (edit.type === 'acceptSlotOffer' && edit.id === offer.id) discardEdit(key);
      }
      setOptionStart(null);
      onAccepted(eventId);
    },
  };
}
