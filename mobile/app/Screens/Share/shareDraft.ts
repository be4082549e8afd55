import {
  type Audience,
  DEFAULT_SLOT_QUERY,
  getDurationMin,
  type Interval,
  intervalsOverlap,
  isSlotRange,
  type MessageStyle,
  type SlotQuery,
} from '@daylark/core';
import { createSlot } from '@Utils/createSlot';

export type Selection = {
  /** In time order, with distinct starts. One that outlasts the query's `durationMin` is a range. */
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
  /** The style last used for this recipient. It overrides the remembered one. */
  style?: MessageStyle;
  /** Set by "Send again"; `previousDraft` is restored when that ends. */
  refill: { offerId: string; keepsFreeTimes: boolean; previousDraft: ShareDraft } | null;
  editTime: number;
};

export function createSelection(
  slots: readonly Interval[],
  { durationMin, isManual }: { durationMin: number; isManual: boolean },
): Selection {
  const slotsByStart = new Map(slots.map(({ start, end }) => [start, { start, end }]));
  const selectedSlots = [...slotsByStart.values()].sort(
    (first, second) => first.start - second.start,
  );
  const singleSlots = selectedSlots.filter((slot) => !isSlotRange(slot, durationMin));
  return { selectedSlots, pinnedStarts: new Set(singleSlots.map(({ start }) => start)), isManual };
}

export function createDraft(durationMin: number, editTime: number): ShareDraft {
  const query = { ...DEFAULT_SLOT_QUERY, durationMin };
  return { query, selection: null, recipientCity: null, refill: null, editTime };
}

/** Null for hours that the user chose by hand. */
export function getAudience({ windows, includesWeekends, isLeisure }: SlotQuery): Audience | null {
  if (isLeisure) return 'friends';
  return windows.length === 0 && !includesWeekends ? 'work' : null;
}

export function listManualSlots({ selection }: ShareDraft): readonly Interval[] {
  return selection?.isManual ? selection.selectedSlots : [];
}

/** Null once a preselected slot has passed, as when the app is resumed later. */
export function getCurrentSelection({ selection }: ShareDraft, now: number): Selection | null {
  const isExpired =
    !selection?.isManual && selection?.selectedSlots.some(({ start }) => start < now);
  return isExpired ? null : selection;
}

/** Removes `slot` if it is selected. Else adds it, and a range displaces or yields to overlaps. */
export function toggleInterval(
  selectedSlots: readonly Interval[],
  slot: Interval,
  durationMin: number,
): Interval[] {
  const otherSlots = selectedSlots.filter(
    ({ start, end }) => start !== slot.start || end !== slot.end,
  );
  if (otherSlots.length < selectedSlots.length) return otherSlots;
  const isDisplaced = (other: Interval): boolean =>
    intervalsOverlap(other, slot) && [other, slot].some((item) => isSlotRange(item, durationMin));
  return [...otherSlots.filter((other) => !isDisplaced(other)), slot];
}

export function applySelection(draft: ShareDraft, selectedSlots: readonly Interval[]): ShareDraft {
  const selection = createSelection(selectedSlots, { ...draft.query, isManual: true });
  const pinnedStarts = new Set([
    ...(draft.selection?.pinnedStarts ?? []),
    ...selection.pinnedStarts,
  ]);
  return { ...draft, selection: { ...selection, pinnedStarts } };
}

/** Slots keep their starts. A range stays as it is while `durationMin` fits inside it. */
export function resizeSlots(
  slots: readonly Interval[],
  previousDurationMin: number,
  durationMin: number,
): Interval[] {
  return slots.map((slot) =>
    getDurationMin(slot) > Math.max(previousDurationMin, durationMin)
      ? slot
      : createSlot(slot.start, durationMin),
  );
}

/** Discards the selection, and the earlier times that "Send again" kept. */
export function discardSelection(draft: ShareDraft): ShareDraft {
  const refill = draft.refill && { ...draft.refill, keepsFreeTimes: false };
  return { ...draft, refill, selection: null };
}

/** Manual slots are resized; a preselection is discarded. */
export function applyQueryChanges(draft: ShareDraft, changes: Partial<SlotQuery>): ShareDraft {
  const query = { ...draft.query, ...changes };
  const slots = resizeSlots(listManualSlots(draft), draft.query.durationMin, query.durationMin);
  const nextDraft = { ...discardSelection(draft), query };
  return slots.length > 0 ? applySelection(nextDraft, slots) : nextDraft;
}

export function discardPreselection(draft: ShareDraft): ShareDraft {
  return listManualSlots(draft).length > 0 ? draft : { ...draft, selection: null };
}
