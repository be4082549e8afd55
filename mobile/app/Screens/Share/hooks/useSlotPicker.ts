import {
  getSlotStatus,
  getTimeZoneCity,
  type Interval,
  isPreselectable,
  listOfferedSlots,
  listSlotDays,
  type MessageStyle,
  overlapsNight,
  preselectResendSlots,
  preselectSafeSlots,
  type RecordSet,
  type SlotDay,
  type SlotOffer,
  type SlotSearch,
} from '@daylark/core';
import { useHasLargeText } from '@Features/Sharing/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

import type { SlotFormat } from '../formatPicker';
import { groupSlotsByDay, type PickerDay, type PickerSlot } from '../pickerDays';
import {
  createSelection,
  getCurrentSelection,
  type Selection,
  type ShareDraft,
} from '../shareDraft';
import { type DraftActions, useShareDraft } from './useShareDraft';

export type SlotPicker = {
  search: SlotSearch;
  days: PickerDay[];
  slotCount: number;
  canPreselect: boolean;
  /** Whether nothing is preselected because deadlines need all the free time. */
  isReservedForTasks: boolean;
  style: MessageStyle | undefined;
  selection: Selection;
  /** `selection.selectedSlots`, checked against the current records. */
  pickedSlots: PickerSlot[];
  /** The offer that is being sent again. */
  refilledOffer: SlotOffer | null;
  recipientCity: string | null;
  format: SlotFormat;
  actions: DraftActions;
};

export function describeSlot(
  records: RecordSet,
  selectedSlot: Interval,
  search: SlotSearch,
): PickerSlot {
  const { query, now, offerId } = search;
  const { status } = getSlotStatus(records, selectedSlot, now);
  const offeredSlot = listOfferedSlots(records, { range: selectedSlot, now }).find(
    ({ offer }) => offer.id !== offerId,
  );
  return {
    ...selectedSlot,
    offer: offeredSlot?.offer ?? null,
    isRecipientNight: overlapsNight(selectedSlot, query.recipientTimeZone),
    isPicked: true,
    problem: status === 'free' ? undefined : status,
  };
}

function createPreselection(
  records: RecordSet,
  days: readonly SlotDay[],
  { refill, ...search }: SlotSearch & Pick<ShareDraft, 'refill'>,
): Selection {
  const offer = refill && records.slotOffer.get(refill.offerId);
  const slots = offer
    ? preselectResendSlots(records, days, { ...search, ...refill, offer })
    : preselectSafeSlots(records, days, search);
  return createSelection(slots, { ...search.query, isManual: false });
}

export function useSlotPicker(): SlotPicker {
  const records = useRecords();
  const now = useNow();
  const today = useToday();
  const { timeZone, clockFormat, dateOrder } = useUser();
  const isNarrow = useIsNarrowScreen();
  const showsIcons = !useHasLargeText() && !(isNarrow && clockFormat === '12h');
  const [draft, actions] = useShareDraft();
  const { query, refill } = draft;
  const { recipientTimeZone, durationMin } = query;
  const refilledOffer = (refill && records.slotOffer.get(refill.offerId)) ?? null;
  const offerId = refilledOffer?.id;

  const search = useMemo(() => ({ query, now, offerId }), [query, now, offerId]);
  const slotDays = useMemo(() => listSlotDays(records, search), [records, search]);

  // The preselection is stored, so that a sync marks a taken slot instead of replacing it.
  const storedSelection = getCurrentSelection(draft, now);
  const selection = storedSelection ?? createPreselection(records, slotDays, { ...search, refill });
  if (!storedSelection) actions.setSelection(selection);

  const { selectedSlots } = selection;
  const pickedSlots = useMemo(
    () => selectedSlots.map((selectedSlot) => describeSlot(records, selectedSlot, search)),
    [selectedSlots, records, search],
  );
  const days = useMemo(
    () => groupSlotsByDay(slotDays, pickedSlots, { timeZone, durationMin }),
    [slotDays, pickedSlots, timeZone, durationMin],
  );
  const format = useMemo(
    () => ({ timeZone, clockFormat, dateOrder, recipientTimeZone, today, showsIcons, durationMin }),
    [timeZone, clockFormat, dateOrder, recipientTimeZone, today, showsIcons, durationMin],
  );
  const canPreselect = slotDays.some((day) => day.slots.some(isPreselectable));

  return {
    search,
    days,
    slotCount: slotDays.reduce((count, day) => count + day.slots.length, 0),
    canPreselect,
    isReservedForTasks: canPreselect && !selection.isManual && selectedSlots.length === 0,
    style: draft.style,
    selection,
    pickedSlots,
    refilledOffer,
    recipientCity: recipientTimeZone && (draft.recipientCity ?? getTimeZoneCity(recipientTimeZone)),
    format,
    actions,
  };
}
