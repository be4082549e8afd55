import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import {
  type AnswerOption,
  DAY_MS,
  formatDate,
  formatDateRange,
  formatRecipientTime,
  formatTime,
  formatTimeRange,
  HOUR_MS,
  type Interval,
  type SlotCaveat,
  type TimeFormatOptions,
  toLocalDate,
  toWallTime,
} from '@daylark/core';
import { formatConflicts } from '@Features/Offers/formatOffer';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

type Recipient = { recipientTimeZone: string | null; name: string | null };

/** The shortest local day. */
const MIN_DAY_MS = DAY_MS - HOUR_MS;

export function formatStart(time: number, user: TimeFormatOptions): string {
  return `${formatDate(toLocalDate(time, user.timeZone), user)}, ${formatTime(time, user)}`;
}

/** `Wed 12 May, 14:00–14:30`, `Thu 13 May, after 15:00` or `17–21 May`. */
export function formatRowTitle(interval: Interval, user: TimeFormatOptions): string {
  const { start, end } = interval;
  const { timeZone } = user;
  if (end - start >= MIN_DAY_MS) {
    // A day in another zone is named by the date on which most of it falls.
    const firstDate = toLocalDate(start + DAY_MS / 2, timeZone);
    const lastDate = toLocalDate(end - DAY_MS / 2, timeZone);
    return lastDate > firstDate
      ? formatDateRange({ firstDate, lastDate }, user)
      : `${formatDate(firstDate, user)}, ${TEXT.anyTime}`;
  }
  const date = formatDate(toLocalDate(start, timeZone), user);
  const isLong = end - start > 2 * HOUR_MS;
  if (isLong && toWallTime(end, timeZone) === '00:00')
    return `${date}, ${TEXT.after(formatTime(start, user))}`;
  if (isLong && toWallTime(start, timeZone) === '00:00')
    return `${date}, ${TEXT.before(formatTime(end, user))}`;
  return `${date}, ${preventLineBreaks(formatTimeRange(interval, user))}`;
}

function formatStatus({ status, conflicts }: AnswerOption, caveat: SlotCaveat | null): string {
  if (status === 'free') return caveat ? TEXT.caveats[caveat] : TEXT.free;
  if (status === 'past') return OFFERS_TEXT.option.status.past;
  const conflict = formatConflicts(conflicts);
  return conflict ? OFFERS_TEXT.option.takenBy(conflict) : TEXT.noFit;
}

/** `9 AM for Dana · Taken by Dentist`. `slot` is the time that the row shows, if it is one time. */
export function formatRowCaption(
  option: AnswerOption,
  { slot, caveat }: { slot: Interval | undefined; caveat: SlotCaveat | null },
  options: TimeFormatOptions & Recipient,
): string {
  const theirTime = slot && formatRecipientTime(slot.start, options);
  const status = formatStatus(option, caveat);
  return theirTime ? `${TEXT.theirTime(theirTime, options.name)} · ${status}` : status;
}
