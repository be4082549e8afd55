import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import {
  formatRelativeDate,
  formatTime,
  type Interval,
  listBookingSlots,
  type LocalDate,
  toLocalDate,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LinkValues } from '../hooks/useLinkForm';
import { useStyles } from '../styles';

type SlotPreviewProps = { linkId: string | undefined; values: LinkValues };

const TEXT = LINK_EDITOR_TEXT.preview;
const MAX_DAY_COUNT = 3;
/** Points that the margins, the date and the overflow count take from each row. */
const RESERVED_WIDTH = 164;
const PILL_WIDTHS = { '24h': 58, '12h': 82 };

/** The starts of the first `MAX_DAY_COUNT` dates. `slots` must be in time order. */
function groupFirstStarts(slots: readonly Interval[], timeZone: string): [LocalDate, number[]][] {
  const startsByDate = new Map<LocalDate, number[]>();
  for (const { start } of slots) {
    const date = toLocalDate(start, timeZone);
    if (!startsByDate.has(date) && startsByDate.size === MAX_DAY_COUNT) break;
    startsByDate.set(date, [...(startsByDate.get(date) ?? []), start]);
  }
  return [...startsByDate];
}

/** What a guest would be offered with the unsaved `values`, were the link active. */
export function SlotPreview({ linkId, values }: SlotPreviewProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { durationMin, hours, windowDays, minNoticeMin, bufferMin, maxBookingsPerDay } = values;
  const slots = useMemo(() => {
    const rules = { durationMin, hours, windowDays, minNoticeMin, bufferMin, maxBookingsPerDay };
    return listBookingSlots(records, { ...rules, id: linkId, offerId: null }, now);
  }, [
    records,
    now,
    durationMin,
    hours,
    windowDays,
    minNoticeMin,
    bufferMin,
    maxBookingsPerDay,
    linkId,
  ]);
  const pillCount = Math.max(
    1,
    Math.floor((width / fontScale - RESERVED_WIDTH) / PILL_WIDTHS[user.clockFormat]),
  );
  if (slots.length === 0) return <Banner tone="warning" text={TEXT.empty} />;

  return (
    <Card dashed color="success" label={TEXT.title} style={styles.preview}>
      <View style={styles.previewRow}>
        <AppText variant="bodyStrong" style={styles.previewTitle}>
          {TEXT.title}
        </AppText>
        <AppText variant="label" color="success">
          {TEXT.formatTotal(slots.length)}
        </AppText>
      </View>
      {groupFirstStarts(slots, user.timeZone).map(([date, starts]) => (
        <View key={date} style={styles.previewRow}>
          <AppText variant="label" color="textMuted" style={styles.previewDate}>
            {formatRelativeDate(date, today, user)}
          </AppText>
          {starts.slice(0, pillCount).map((start) => (
            <View key={start} style={styles.timePill}>
              <AppText variant="caption" style={styles.time}>
                {formatTime(start, user)}
              </AppText>
            </View>
          ))}
          {starts.length > pillCount && (
            <AppText variant="caption" color="textMuted">
              {TEXT.formatMore(starts.length - pillCount)}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
