import { formatAccountSource } from '@Constants/Text/calendarAccounts';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { type CalendarAccount, isAccountStale, type RecordSet } from '@daylark/core';

/**
 * Where a write is now, least advanced first.
 * - `queued`: only on this phone.
 * - `refused`: on the server; the calendar rejected or overrode it.
 * - `blocked`: on the server; the calendar's account cannot be reached.
 * - `sending`: on the server, and being delivered.
 */
const WRITE_STAGES = ['queued', 'refused', 'blocked', 'sending', 'delivered'] as const;
export type WriteStage = (typeof WRITE_STAGES)[number];

export type WriteProgress = {
  stage: WriteStage;
  calendarName: string;
  /** Undefined for the built-in calendar. */
  account: CalendarAccount | undefined;
};

type WriteRecords = Pick<RecordSet, 'event' | 'calendar' | 'calendarAccount'>;

type WriteOptions = {
  eventIds: readonly (string | null)[];
  /** The records that an edit in this phone's queue changes. */
  pendingIds: ReadonlySet<string>;
  now: number;
};

export function isAccountBlocked(account: CalendarAccount, now: number): boolean {
  return account.status !== 'active' || isAccountStale(account, now);
}

/** The progress of the least advanced of the events' writes; null if none of them exists. */
export function getWriteProgress(
  records: WriteRecords,
  { eventIds, pendingIds, now }: WriteOptions,
): WriteProgress | null {
  const writes = eventIds.flatMap((eventId): WriteProgress[] => {
    const event = records.event.get(eventId ?? '');
    const calendar = event && records.calendar.get(event.calendarId);
    if (!event || !calendar) return [];
    const account = records.calendarAccount.get(calendar.accountId ?? '');
    const isBlocked = account && isAccountBlocked(account, now);
    let stage: WriteStage = 'refused';
    if (pendingIds.has(event.id)) stage = 'queued';
    else if (event.writeStatus === 'synced') stage = 'delivered';
    else if (event.writeStatus === 'pending') stage = isBlocked ? 'blocked' : 'sending';
    return [{ stage, calendarName: calendar.name, account }];
  });
  const getRank = ({ stage }: WriteProgress): number => WRITE_STAGES.indexOf(stage);
  return writes.sort((first, second) => getRank(first) - getRank(second))[0] ?? null;
}

/** Says where `subject`, such as `2 blocks`, is now. */
export function formatWriteProgress(
  subject: string,
  { stage, calendarName, account }: WriteProgress,
): string {
  const destination = stage === 'blocked' && account ? formatAccountSource(account) : calendarName;
  return SYNC_TEXT.writeStages[stage](subject, destination);
}
