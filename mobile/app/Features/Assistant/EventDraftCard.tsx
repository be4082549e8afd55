import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { ItemCard } from '@Components/ItemCard';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { SIZES, SPACING } from '@Constants/Theme';
import { type AssistantAction, truncateText } from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { getChangeEffects } from '@Features/Events/getChangeEffects';
import { SeriesConflictBanner } from '@Features/Repeats/SeriesConflictBanner';
import { useRepeatText } from '@Features/Repeats/useRepeatText';
import { useRecords } from '@Hooks/useRecords';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTION_STYLES } from './actionStyles';
import { formatDraftTime, formatEventTimes } from './formatDraftTime';

const MAX_LISTED_CONFLICT_COUNT = 3;
const MAX_CONFLICT_TITLE_LENGTH = 40;

type EventAction = Extract<AssistantAction, { actionType: `${string}Event` }>;

function formatCaption({ actionType, payload }: EventAction): string {
  const calendar = DRAFT_TEXT.calendar(payload.calendarName);
  if (actionType === 'deleteEvent') return calendar;
  const conflictCount = payload.conflicts.length;
  // `conflicts` covers only the first occurrence of a repeat.
  const conflicts =
    conflictCount > 0
      ? DRAFT_TEXT.conflictCount(conflictCount)
      : !payload.recurrence && DRAFT_TEXT.noConflicts;
  return [calendar, conflicts, payload.location].filter(Boolean).join(' · ');
}

export function EventDraftCard({ action }: { action: EventAction }): ReactElement {
  const { actionType, payload } = action;
  const user = useUser();
  const today = useToday();
  const { getAccent } = useTheme();
  const records = useRecords();
  const calendar = records.calendar.get(payload.calendarId);
  const event = actionType === 'createEvent' ? undefined : records.event.get(payload.eventId);
  const unchangedText = event && getChangeEffects(records, event).unchangedText;
  const { icon, color: actionColor } = ACTION_STYLES[actionType];
  const color = actionType !== 'deleteEvent' && calendar ? calendar.color : actionColor;
  const conflicts = actionType === 'deleteEvent' ? [] : payload.conflicts;
  const booking = useEventBooking(actionType === 'createEvent' ? null : payload.eventId);
  const formatGuestEffect =
    actionType === 'deleteEvent'
      ? BOOKING_TEXT.formatDeletionEffect
      : BOOKING_TEXT.formatMoveEffect;
  const timeText = formatDraftTime(payload, today, user);
  const repeatText = useRepeatText(payload.recurrence, payload.start);

  return (
    <>
      <ItemCard
        dashed
        icon={icon}
        color={color}
        title={payload.title}
        subtitle={
          actionType === 'moveEvent' ? undefined : [timeText, repeatText].filter(Boolean).join('\n')
        }
        caption={formatCaption(action)}
      >
        {actionType === 'moveEvent' && (
          <>
            <View style={styles.row}>
              <AppText variant="label" color="textMuted" style={styles.rowLabel}>
                {DRAFT_TEXT.before}
              </AppText>
              <AppText variant="label" color="textMuted" style={[styles.time, styles.previousTime]}>
                {formatDraftTime(payload.before, today, user)}
              </AppText>
            </View>
            <View style={styles.row}>
              <AppText variant="label" color="textMuted" style={styles.rowLabel}>
                {DRAFT_TEXT.after}
              </AppText>
              <AppText variant="bodyStrong" color={getAccent(color)} style={styles.time}>
                {timeText}
              </AppText>
            </View>
          </>
        )}
      </ItemCard>
      {booking && (
        <Banner
          tone="warning"
          icon="account-check-outline"
          text={formatGuestEffect(booking.guestName)}
        />
      )}
      {unchangedText ? <Banner tone="warning" text={unchangedText} /> : null}
      {conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map((conflict) => (
        <Banner
          key={conflict.id}
          tone="warning"
          text={DRAFT_TEXT.overlaps(
            truncateText(conflict.title, MAX_CONFLICT_TITLE_LENGTH),
            formatEventTimes(conflict, user),
          )}
        />
      ))}
      {actionType === 'createEvent' && payload.recurrence && (
        <SeriesConflictBanner firstTimes={payload} rule={payload.recurrence} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  rowLabel: { minWidth: SIZES.iconTile, textAlign: 'right' },
  time: { flex: 1 },
  previousTime: { textDecorationLine: 'line-through' },
});
