import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import {
  type Audience,
  AUDIENCE_HOURS,
  createResendQuery,
  DAY_MS,
  DEFAULT_SLOT_QUERY,
  fitsOneOffer,
  formatDuration,
  getRecipientQuery,
  INPUT_LIMITS,
  type Interval,
  type SlotOffer,
  type SlotQuery,
} from '@daylark/core';
import { findOfferStyle } from '@Features/Sharing/offerStyles';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';
import type { Client } from '@Store/client';
import { showNotice } from '@Utils/showNotice';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import {
  applyQueryChanges,
  applySelection,
  createDraft,
  discardPreselection,
  discardSelection,
  listManualSlots,
  resizeSlots,
  type Selection,
  type ShareDraft,
  toggleInterval,
} from '../shareDraft';

export type DraftActions = {
  updateQuery: (changes: Partial<SlotQuery>) => void;
  setDuration: (durationMin: number) => void;
  setAudience: (audience: Audience) => void;
  /** Takes the name, hours, length, zone and style from the latest `offer` to a person. */
  setRecipient: (offer: SlotOffer) => void;
  clearRecipient: () => void;
  setRecipientZone: (timeZone: string | null, city?: string) => void;
  clearStyle: () => void;
  setSelection: (selection: Selection) => void;
  setSelectedSlots: (selectedSlots: readonly Interval[]) => void;
  /** `slot` may be a range. */
  toggleSlot: (slot: Interval) => void;
  clearSelection: () => void;
  /** Replaces the selected slots, manual or not, with a new preselection. */
  preselectSlots: () => void;
  refreshPreselection: () => void;
  startRefill: (offer: SlotOffer) => void;
  /** Starts the next message, or returns to the one that "Send again" interrupted. */
  resetDraft: () => void;
  /** Like `resetDraft`, but keeps hand-picked times that are addressed to nobody. */
  startMessage: () => void;
};

const MAX_DRAFT_AGE_MS = DAY_MS;

const DURATION_PREFERENCES: Record<Audience, { key: string; defaultMin: number }> = {
  work: { key: 'shareDurationMin', defaultMin: DEFAULT_SLOT_QUERY.durationMin },
  friends: { key: 'friendsDurationMin', defaultMin: 60 },
};

function getSavedDurationMin({ store }: Client, audience: Audience): number {
  const { key, defaultMin } = DURATION_PREFERENCES[audience];
  return (store.getState().preferences[key] as number | undefined) ?? defaultMin;
}

function showLimitNotice(text: string): void {
  showNotice({ tone: 'warning', text });
}

/** The actions keep their identity while the draft changes, so that memoized cells skip renders. */
export function useShareDraft(): [ShareDraft, DraftActions] {
  const client = useClient();
  const { clock } = useServices();
  const user = useUser();
  const now = useNow();
  const [draft, setDraft] = useState(() => createDraft(getSavedDurationMin(client, 'work'), now));
  if (now - draft.editTime > MAX_DRAFT_AGE_MS)
    setDraft(createDraft(getSavedDurationMin(client, 'work'), now));
  const draftRef = useRef(draft);
  useLayoutEffect(() => {
    draftRef.current = draft;
  });

  const actions = useMemo((): DraftActions => {
    const getSelectedSlots = (): readonly Interval[] =>
      draftRef.current.selection?.selectedSlots ?? [];
    const createEmptyDraft = (): ShareDraft =>
      createDraft(getSavedDurationMin(client, 'work'), clock.now());

    function editDraft(getNextDraft: (current: ShareDraft) => ShareDraft): void {
      const editTime = clock.now();
      setDraft((current) => ({ ...getNextDraft(current), editTime }));
    }

    function setSelectedSlots(slots: readonly Interval[]): void {
      if (slots.length > INPUT_LIMITS.slotsPerMessage)
        showLimitNotice(TEXT.selectedSlots.limit(INPUT_LIMITS.slotsPerMessage));
      else if (!fitsOneOffer(slots.map(({ start }) => start)))
        showLimitNotice(TEXT.selectedSlots.spanLimit(INPUT_LIMITS.shareRangeDays));
      else editDraft((current) => applySelection(current, slots));
    }

    function updateQuery(changes: Partial<SlotQuery>): void {
      const { query } = draftRef.current;
      const durationMin = changes.durationMin ?? query.durationMin;
      if (durationMin !== query.durationMin && listManualSlots(draftRef.current).length > 0) {
        showNotice({ text: TEXT.selectedSlots.resized(formatDuration(durationMin)) });
      }
      editDraft((current) => applyQueryChanges(current, changes));
    }

    /** Does nothing unless the selection is manual. */
    function showUndoNotice(text: string): void {
      const slots = listManualSlots(draftRef.current);
      const { durationMin } = draftRef.current.query;
      if (slots.length === 0) return;
      showNotice({
        text,
        actionLabel: TEXT.selectedSlots.undo,
        onAction: () =>
          editDraft((current) =>
            applySelection(current, resizeSlots(slots, durationMin, current.query.durationMin)),
          ),
      });
    }

    function replaceSelection(changes: Partial<SlotQuery>, fields?: Partial<ShareDraft>): void {
      showUndoNotice(TEXT.selectedSlots.replaced);
      editDraft((current) => ({
        ...applyQueryChanges(discardSelection(current), changes),
        ...fields,
      }));
    }

    function resetDraft(): void {
      const emptyDraft = createEmptyDraft();
      setDraft(({ refill }) =>
        refill && listManualSlots(refill.previousDraft).length > 0
          ? refill.previousDraft
          : emptyDraft,
      );
    }

    return {
      updateQuery,
      setSelectedSlots,
      resetDraft,
      setDuration(durationMin) {
        const audience = draftRef.current.query.isLeisure ? 'friends' : 'work';
        client.setPreference(DURATION_PREFERENCES[audience].key, durationMin);
        updateQuery({ durationMin });
      },
      setAudience(audience) {
        const durationMin = getSavedDurationMin(client, audience);
        replaceSelection({ ...AUDIENCE_HOURS[audience], durationMin }, { style: undefined });
      },
      setRecipient(offer) {
        const style = findOfferStyle(client, offer.id);
        replaceSelection(getRecipientQuery(offer), { style, recipientCity: null });
      },
      clearRecipient() {
        const { query } = createEmptyDraft();
        editDraft((current) => ({
          ...applyQueryChanges(current, {
            ...query,
            ...AUDIENCE_HOURS.work,
            range: current.query.range,
            recipientName: undefined,
          }),
          style: undefined,
        }));
      },
      setRecipientZone(recipientTimeZone, city) {
        editDraft((current) => ({
          ...applyQueryChanges(current, { recipientTimeZone }),
          recipientCity: city ?? null,
        }));
      },
      clearStyle: () => editDraft((current) => ({ ...current, style: undefined })),
      setSelection: (selection) => setDraft((current) => ({ ...current, selection })),
      toggleSlot: (slot) =>
        setSelectedSlots(
          toggleInterval(getSelectedSlots(), slot, draftRef.current.query.durationMin),
        ),
      clearSelection() {
        showUndoNotice(TEXT.selectedSlots.cleared(getSelectedSlots().length));
        setSelectedSlots([]);
      },
      preselectSlots: () => replaceSelection({}),
      refreshPreselection: () => setDraft(discardPreselection),
      startRefill(offer) {
        const query = createResendQuery(offer, user, clock.now());
        const style = findOfferStyle(client, offer.id);
        editDraft((current) => ({
          ...createDraft(query.durationMin, current.editTime),
          query,
          style,
          refill: {
            offerId: offer.id,
            keepsFreeTimes: true,
            previousDraft: current.refill?.previousDraft ?? current,
          },
        }));
      },
      startMessage() {
        const { refill, query } = draftRef.current;
        if (refill || query.recipientName || listManualSlots(draftRef.current).length === 0)
          resetDraft();
      },
    };
  }, [client, clock, user]);

  return [draft, actions];
}
