import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { ListRow } from '@Components/ListRow';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import { SPACING } from '@Constants/Theme';
import {
  type Calendar,
  findSeriesMember,
  formatDuration,
  formatLongDate,
  getBlockSubject,
  getDurationMin,
  getMemberRule,
  listEventCopies,
  type ScheduleItem,
  toLocalDate,
} from '@daylark/core';
import { GuestRow } from '@Features/Booking/GuestRow';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { useRepeatText } from '@Features/Repeats/useRepeatText';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { formatSessionProgress } from '@Features/Tasks/formatSessionProgress';
import { useRecords } from '@Hooks/useRecords';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AwaySwitch } from './AwaySwitch';
import { formatBlockStatus, formatItemTime } from './formatScheduleItem';
import { getReadOnlyText } from './getReadOnlyText';
import { WriteStatusBanner } from './WriteStatusBanner';

type EventDetailsProps = {
  item: ScheduleItem;
  calendar: Calendar | undefined;
  /** Opens the block's task or goal. */
  onOpenSubject: () => void;
};

/** A longer title is set smaller, so that the time below it stays in view. */
const MAX_HEADING_LENGTH = 60;

export function EventDetails({ item, calendar, onOpenSubject }: EventDetailsProps): ReactElement {
  const records = useRecords();
  const user = useUser();
  const { getAccent } = useTheme();
  const { block, event } = item;
  const booking = useEventBooking(event?.id);
  const area = block && getBlockSubject(records, block).area;
  const readOnlyText = getReadOnlyText(event, records.calendar);
  const copies = event ? listEventCopies(records, event) : [];
  const member = findSeriesMember(records, event);
  const repeatText = useRepeatText(member && getMemberRule(member), member?.date);
  const availability = item.busy ? TEXT.busy : TEXT.free;
  const summary = [
    block ? formatBlockStatus(block) : availability,
    !item.allDay && formatDuration(getDurationMin(item)),
    block && formatSessionProgress(records, block),
  ];

  return (
    <>
      <Card color={item.color} dashed={block !== null} style={styles.card}>
        <IconTile icon={area ? AREA_ICON_NAMES[area.icon] : 'calendar-blank'} color={item.color} />
        <View style={styles.cardText}>
          <AppText
            role="heading"
            variant={item.title.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
            selectable
          >
            {item.title}
          </AppText>
          <AppText variant="label" color={getAccent(item.color)}>
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <SyncMarker recordId={item.id} />
      </Card>
      {event && calendar && <WriteStatusBanner event={event} calendarName={calendar.name} />}
      <View style={styles.rows}>
        <ListRow
          icon="clock-outline"
          title={formatItemTime(item, user)}
          subtitle={formatLongDate(toLocalDate(item.start, user.timeZone), user)}
        />
        {item.allDay && <AwaySwitch item={item} />}
        {booking && <GuestRow booking={booking} />}
        {event?.location ? <ListRow icon="map-marker-outline" title={event.location} /> : null}
        {event?.isRecurring && (
          <ListRow
            icon="repeat"
            title={repeatText ?? TEXT.recurring.title}
            subtitle={readOnlyText || member ? undefined : TEXT.recurring.hint}
          />
        )}
        {event?.hasAttendees && (
          <ListRow
            icon="account-multiple-outline"
            title={TEXT.attendees.title}
            subtitle={readOnlyText ? undefined : TEXT.attendees.hint}
          />
        )}
        {calendar && (
          <ListRow
            icon="calendar-blank-outline"
            iconColor={getAccent(calendar.color)}
            title={calendar.name}
            subtitle={TEXT.calendar}
          />
        )}
        {copies.map((copy) => (
          <ListRow
            key={copy.id}
            icon="calendar-multiple"
            title={records.calendar.get(copy.calendarId)?.name ?? ''}
            subtitle={
              getReadOnlyText(copy, records.calendar) ? TEXT.copies.readOnly : TEXT.copies.writable
            }
          />
        ))}
        {block && area && (
          <ListRow
            icon={block.taskId ? 'checkbox-marked-circle-outline' : 'flag-outline'}
            title={block.taskId ? TEXT.openTask : TEXT.openGoal}
            subtitle={area.name}
            onPress={onOpenSubject}
          />
        )}
      </View>
      {readOnlyText && <Banner tone="info" icon="lock-outline" text={readOnlyText} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  cardText: { flex: 1 },
  rows: { paddingHorizontal: SPACING.xs },
});
