import { normalizeSearchText } from '../life/search.ts';
import { getSlotStatus, listOfferLines } from '../offers/index.ts';
import { compareOffers } from '../offers/offerOptions.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import { INPUT_LIMITS } from '../schemas/limits.ts';
import { countDaysBetween } from '../time/dates.ts';
import { intervalsOverlap } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate, getWorkDay, type WorkSettings } from '../time/workWeek.ts';
import { excludeSlots, preselectSafeSlots } from './holdRisks.ts';
import { MIN_NOTICE_MIN } from './preselection.ts';
import { createCustomRange, DEFAULT_SLOT_QUERY, getRangeBounds } from './slotQuery.ts';
import type { SlotDay, SlotQuery, SlotRange, SlotSearch } from './types.ts';

/** What an offer tells about its recipient: their hours, length and zone. */
export function getRecipientQuery(offer: SlotOffer): Omit<SlotQuery, 'range'> {
  const { durationMin, windows, includesWeekends, recipientTimeZone, label } = offer;
  const isLeisure = includesWeekends && windows.join() === 'evening';
  const recipientName = label ?? undefined;
  return { durationMin, windows, includesWeekends, isLeisure, recipientTimeZone, recipientName };
}

/** The latest offer to each named recipient, newest first. */
export function listLatestOffers(records: Pick<RecordSet, 'slotOffer'>): SlotOffer[] {
  const offersByName = new Map<string, SlotOffer>();
  for (const offer of [...records.slotOffer.values()].sort(compareOffers)) {
    const name = normalizeSearchText(offer.label ?? '');
    if (name && !offersByName.has(name)) offersByName.set(name, offer);
  }
  return [...offersByName.values()];
}

/** A range that holds `dates`, which are in order and not past. */
function getCoveringRange(dates: readonly LocalDate[], today: LocalDate): SlotRange {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return DEFAULT_SLOT_QUERY.range;
  const preset = (['nextWeek', 'next7Days'] as const).find((name) => {
    const bounds = getRangeBounds({ preset: name }, today);
    return bounds.firstDate <= firstDate && lastDate <= bounds.lastDate;
  });
  if (preset) return { preset };
  const dayCount = Math.max(WEEK_DAY_COUNT, countDaysBetween(firstDate, lastDate) + 1);
  return createCustomRange(firstDate, Math.min(dayCount, INPUT_LIMITS.shareRangeDays));
}

/** The query for sending `offer` again, over the days of its times that are still ahead. */
export function createResendQuery(offer: SlotOffer, user: WorkSettings, now: number): SlotQuery {
  const today = getWorkDate(now, user);
  const dates = listOfferLines(offer).map(({ start }) => getWorkDate(start, user));
  return {
    ...getRecipientQuery(offer),
    range: getCoveringRange(
      dates.filter((date) => date >= today),
      today,
    ),
    // A range of only days off gives slots on them while `includesWeekends` is false.
    includesWeekends:
      offer.includesWeekends || dates.some((date) => !getWorkDay(date, user).isWorkDay),
  };
}

/**
 * The slots for sending `offer` again: with `keepsFreeTimes`, its times that are still free, and
 * then new ones. Those avoid the kept days and the earlier times, unless nothing else fits.
 */
export function preselectResendSlots(
  records: RecordSet,
  days: readonly SlotDay[],
  { offer, keepsFreeTimes, ...search }: SlotSearch & { offer: SlotOffer; keepsFreeTimes: boolean },
): Interval[] {
  const lines = listOfferLines(offer);
  const earliestStart = search.now + MIN_NOTICE_MIN * MINUTE_MS;
  const keptSlots = lines.filter(
    (line) => keepsFreeTimes && getSlotStatus(records, line, earliestStart).status === 'free',
  );
  const keptDays = days
    .map(({ range }) => range)
    .filter((range) => keptSlots.some((slot) => intervalsOverlap(slot, range)));
  for (const excluded of [[...lines, ...keptDays], lines, keptSlots]) {
    const slots = preselectSafeSlots(records, excludeSlots(days, excluded), {
      ...search,
      keptSlots,
    });
    if (slots.length > 0) return [...keptSlots, ...slots];
  }
  return keptSlots;
}
