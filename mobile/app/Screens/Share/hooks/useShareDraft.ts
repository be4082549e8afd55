import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import {
  DEFAULT_SLOT_QUERY,
  fitsOneOffer,
  formatDuration,
  INPUT_LIMITS,
  type Interval,
  type SlotOffer,
  type SlotQuery,
} from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import {
  applyQueryChanges,
  applySelection,
  createDraft,
  createRefillDraft,
  discardPreselection,
  listManualSlots,
  type Selection,
  type ShareDraft,
} from '../shareDraft';

export type DraftActions = {
  updateQuery: (changes: Partial<SlotQuery>) => void;
  setDuration: (durationMin: number) => void;
  setRecipientZone: (timeZone: string | null, city?: string) => void;
  setSelection: (selection: Selection) => void;
  setSelectedSlots: (selectedSlots: readonly Interval[]) => void;
  toggleSlot: (slot: Interval) => void;
  clearSelection: () => void;
  /** Replaces the selected slots, manual or not, with a new preselection. */
  preselectSlots: () => void;
  refreshPreselection: () => void;
  startRefill: (offer: SlotOffer) => void;
  /** Starts the next message, or returns to the one that "Send again" interrupted. */
  resetDraft: () => void;
};

/** The actions keep their identity while the draft changes, so that memoized cells skip renders. */
export function useShareDraft(): [ShareDraft, DraftActions] {
  const user = useUser();
  const [savedDurationMin, saveDurationMin] = usePreference(
    'shareDurationMin',
    DEFAULT_SLOT_QUERY.durationMin,
  );
  const [draft, setDraft] = useState(() => createDraft(savedDurationMin));
  const draftRef = useRef(draft);
  const savedDurationRef = useRef(savedDurationMin);
  useLayoutEffect(() => {
    savedDurationRef.current = savedDurationMin;
    draftRef.current = draft;
  });

  const actions = useMemo((): DraftActions => {
    const getSelectedSlots = (): readonly Interval[] =>
      draftRef.current.selection?.selectedSlots ?? [];

    function setSelectedSlots(selectedSlots: readonly Interval[]): void {
      if (fitsOneOffer(selectedSlots.map(({ start }) => start))) {
        setDraft((current) => applySelection(current, selectedSlots));
      } else {
        showNotice({
          tone: 'warning',
          text: TEXT.selectedSlots.spanLimit(INPUT_LIMITS.shareRangeDays),
        });
      }
    }

    function updateQuery(changes: Partial<SlotQuery>): void {
      const { query } = draftRef.current;
      const durationMin = changes.durationMin ?? query.durationMin;
      if (durationMin !== query.durationMin && listManualSlots(draftRef.current).length > 0) {
        showNotice({ text: TEXT.selectedSlots.resized(formatDuration(durationMin)) });
      }
      setDraft((current) => applyQueryChanges(current, changes));
    }

    function showUndoNotice(text: string): void {
      const selectedSlots = getSelectedSlots();
      showNotice({
        text,
        actionLabel: TEXT.selectedSlots.undo,
        // The duration may change while the notice shows, so the query is applied again.
        onAction: () =>
          setDraft((current) => applyQueryChanges(applySelection(current, selectedSlots), {})),
      });
    }

    return {
      updateQuery,
      setSelectedSlots,
      setDuration(durationMin) {
        saveDurationMin(durationMin);
        updateQuery({ durationMin });
      },
      setRecipientZone(recipientTimeZone, city) {
        setDraft((current) => ({
          ...applyQueryChanges(current, { recipientTimeZone }),
          recipientCity: city ?? null,
        }));
      },
      setSelection: (selection) => setDraft((current) => ({ ...current, selection })),
      toggleSlot(slot) {
        const selectedSlots = getSelectedSlots();
        const otherSlots = selectedSlots.filter(({ start }) => start !== slot.start);
        if (otherSlots.length < selectedSlots.length) setSelectedSlots(otherSlots);
        else if (selectedSlots.length < INPUT_LIMITS.slotsPerMessage)
          setSelectedSlots([...selectedSlots, slot]);
        else
          showNotice({
            tone: 'warning',
            text: TEXT.selectedSlots.limit(INPUT_LIMITS.slotsPerMessage),
          });
      },
      clearSelection() {
        const manualCount = listManualSlots(draftRef.current).length;
        if (manualCount > 0) showUndoNotice(TEXT.selectedSlots.cleared(manualCount));
        setSelectedSlots([]);
      },
      preselectSlots() {
        if (listManualSlots(draftRef.current).length > 0)
          showUndoNotice(TEXT.selectedSlots.replaced);
        setDraft((current) => ({ ...current, selection: null }));
      },
      refreshPreselection: () => setDraft(discardPreselection),
      startRefill: (offer) => setDraft((current) => createRefillDraft(current, offer, user)),
      resetDraft() {
        setDraft(({ refill }) =>
          refill && listManualSlots(refill.previousDraft).length > 0
            ? refill.previousDraft
            : createDraft(savedDurationRef.current),
        );
      },
    };
  }, [saveDurationMin, user]);

  return [draft, actions];
}
