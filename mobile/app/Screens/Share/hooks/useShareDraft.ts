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
  applyPicks,
  applyQueryChanges,
  createDraft,
  createRefillDraft,
  discardPreselection,
  listManualPicks,
  type Selection,
  type ShareDraft,
} from '../shareDraft';

export type DraftActions = {
  updateQuery: (changes: Partial<SlotQuery>) => void;
  setDuration: (durationMin: number) => void;
  setRecipientZone: (timeZone: string | null, city?: string) => void;
  setSelection: (selection: Selection) => void;
  setPicks: (picks: readonly Interval[]) => void;
  togglePick: (slot: Interval) => void;
  clearPicks: () => void;
  /** Replaces the picks, manual or not, with a new preselection. */
  preselectPicks: () => void;
  refreshPreselection: () => void;
  startRefill: (offer: SlotOffer) => void;
  /** Starts the next message, or returns to the one that "Send again" interrupted. */
  resetDraft: () => void;
};

/** The actions keep their identity while the draft changes, so that memoized cells skip renders. */
export function useShareDraft(): [ShareDraft, DraftActions] {
  const { timeZone } = useUser();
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
    const getPicks = (): readonly Interval[] => draftRef.current.selection?.picks ?? [];

    function setPicks(picks: readonly Interval[]): void {
      if (fitsOneOffer(picks.map(({ start }) => start))) {
        setDraft((current) => applyPicks(current, picks));
      } else {
        showNotice({ tone: 'warning', text: TEXT.picks.spanLimit(INPUT_LIMITS.shareRangeDays) });
      }
    }

    function updateQuery(changes: Partial<SlotQuery>): void {
      const { query } = draftRef.current;
      const durationMin = changes.durationMin ?? query.durationMin;
      if (durationMin !== query.durationMin && listManualPicks(draftRef.current).length > 0) {
        showNotice({ text: TEXT.picks.resized(formatDuration(durationMin)) });
      }
      setDraft((current) => applyQueryChanges(current, changes));
    }

    function showUndoNotice(text: string): void {
      const picks = getPicks();
      showNotice({
        text,
        actionLabel: TEXT.picks.undo,
        // The duration may change while the notice shows, so the query is applied again.
        onAction: () => setDraft((current) => applyQueryChanges(applyPicks(current, picks), {})),
      });
    }

    return {
      updateQuery,
      setPicks,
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
      togglePick(slot) {
        const picks = getPicks();
        const otherPicks = picks.filter(({ start }) => start !== slot.start);
        if (otherPicks.length < picks.length) setPicks(otherPicks);
        else if (picks.length < INPUT_LIMITS.slotsPerMessage) setPicks([...picks, slot]);
        else showNotice({ tone: 'warning', text: TEXT.picks.limit(INPUT_LIMITS.slotsPerMessage) });
      },
      clearPicks() {
        const manualCount = listManualPicks(draftRef.current).length;
        if (manualCount > 0) showUndoNotice(TEXT.picks.cleared(manualCount));
        setPicks([]);
      },
      preselectPicks() {
        if (listManualPicks(draftRef.current).length > 0) showUndoNotice(TEXT.picks.replaced);
        setDraft((current) => ({ ...current, selection: null }));
      },
      refreshPreselection: () => setDraft(discardPreselection),
      startRefill: (offer) => setDraft((current) => createRefillDraft(current, offer, timeZone)),
      resetDraft() {
        setDraft(({ refill }) =>
          refill && listManualPicks(refill.previousDraft).length > 0
            ? refill.previousDraft
            : createDraft(savedDurationRef.current),
        );
      },
    };
  }, [saveDurationMin, timeZone]);

  return [draft, actions];
}
