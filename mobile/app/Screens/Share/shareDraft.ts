import {
  DEFAULT_SLOT_QUERY,
  getWorkDate,
  getWorkDay,
  type Interval,
  intervalsOverlap,
  preselectSlots,
  type SlotDay,
  type SlotOffer,
  type SlotQuery,
  type SlotSearch,
  toInterval,
  type WorkSettings,
} from '@daylark/core';
import { createSlot } from '@Utils/createSlot';

export type Selection = {
  /** In time order. Each lasts the query's `durationMin`, so `start` identifies a selected slot. */
  selectedSlots: readonly Interval[];
  /** The start of each current or removed slot. Its cell stays visible, so no toggle moves a row. */
  pinnedStarts: ReadonlySet<number>;
  /** Whether the user has edited `selectedSlots`. Only the user replaces a manual selection. */
  isManual: boolean;
};

/** The state of one unsent message. */
export type ShareDraft = {
  query: SlotQuery;
  /** Null until the preselection for `query` is computed. */
  selection: Selection | null;
  /** The city by which the user found `query.recipientTimeZone`. */
  recipientCity: string | null;
  /** Set by "Send again"; `previousDraft` is restored when that ends. */
  refill: { offerId: string; previousDraft: ShareDraft } | null;
};

function createSelection(slots: readonly Interval[], isManual: boolean): Selection {
  const slotsByStart = new Map(slots.map(({ start, end }) => [start, { start, end }]));
  const selectedSlots = [...slotsByStart.values()].sort(
    (first, second) => first.start - second.start,
  );
  return { selectedSlots, pinnedStarts: new Set(slotsByStart.keys()), isManual };
}

export function createDraft(durationMin: number): ShareDraft {
  const query = { ...DEFAULT_SLOT_QUERY, durationMin };
  return { query, selection: null, recipientCity: null, refill: null };
}

export function listManualSlots({ selection }: ShareDraft): readonly Interval[] {
  return selection?.isManual ? selection.selectedSlots : [];
}

/** Null once a preselected slot has passed, as when the app is resumed on a later day. */
export function getCurrentSelection({ selection }: ShareDraft, now: number): Selection | null {
  const isExpired =
    !selection?.isManual && selection?.selectedSlots.some(({ start }) => start < now);
  return isExpired ? null : selection;
}

export function applySelection(draft: ShareDraft, selectedSlots: readonly Interval[]): ShareDraft {
  const selection = createSelection(selectedSlots, true);
  const pinnedStarts = new Set([
    ...(draft.selection?.pinnedStarts ?? []),
    ...selection.pinnedStarts,
  ]);
  return { ...draft, selection: { ...selection, pinnedStarts } };
}

/** Manual slots keep their starts and take the new duration; a preselection is discarded. */
export function applyQueryChanges(draft: ShareDraft, changes: Partial<SlotQuery>): ShareDraft {
  const query = { ...draft.query, ...changes };
  const selectedSlots = listManualSlots(draft).map(({ start }) =>
    createSlot(start, query.durationMin),
  );
  return {
    ...draft,
    query,
    selection: selectedSlots.length > 0 ? createSelection(selectedSlots, true) : null,
  };
}

export function discardPreselection(draft: ShareDraft): ShareDraft {
  return listManualSlots(draft).length > 0 ? draft : { ...draft, selection: null };
}

export function createRefillDraft(
  draft: ShareDraft,
  offer: SlotOffer,
  user: WorkSettings,
): ShareDraft {
  const { durationMin, windows, recipientTimeZone } = offer;
  // A range of only days off gives slots on them while `includesWeekends` is false.
  const includesWeekends =
    offer.includesWeekends ||
    offer.slots.some(
      ({ start }) => !getWorkDay(getWorkDate(Date.parse(start), user), user).isWorkDay,
    );
  return {
    query: { ...DEFAULT_SLOT_QUERY, durationMin, windows, includesWeekends, recipientTimeZone },
    selection: null,
    recipientCity: null,
    refill: { offerId: offer.id, previousDraft: draft.refill?.previousDraft ?? draft },
  };
}

/** Avoids the times that `previousOffer` already proposed, unless no other time fits. */
export function createPreselection(
  days: readonly SlotDay[],
  search: SlotSearch,
  previousOffer: SlotOffer | null,
): Selection {
  if (!previousOffer) return createSelection(preselectSlots(days, search), false);
  const previousSlots = previousOffer.slots.map(toInterval);
  const freshDays = days.map((day) => ({
    ...day,
    slots: day.slots.filter(
      (slot) => !previousSlots.some((other) => intervalsOverlap(other, slot)),
    ),
  }));
  const freshSlots = preselectSlots(freshDays, search);
  return createSelection(freshSlots.length > 0 ? freshSlots : preselectSlots(days, search), false);
}
