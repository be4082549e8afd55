import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Theme';
import {
  containsInterval,
  formatDuration,
  formatTime,
  formatTimeRange,
  getDurationMin,
  type Interval,
  isDateOnly,
  type TimeFormatOptions,
} from '@daylark/core';
import {
  formatBlockStatus,
  formatItemLabel,
  formatItemTime,
} from '@Features/Events/formatScheduleItem';
import { DUE_ICON, getStatusIcon } from '@Features/Events/itemAppearance';
import { HOLD_ICON } from '@Features/Offers/offerPhase';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayEntry } from '../daySchedule';
import type { CalendarActions } from '../types';

type AgendaEntryProps = { day: Interval; entry: DayEntry; actions: CalendarActions };

type EntryText = { title: string; label: string; details: string; icon: IconName | undefined };

/** The two lines of the time column, for the part of `entry` that lies in `day`. */
function formatTimeLines(entry: DayEntry, day: Interval, format: TimeFormatOptions): string[] {
  if ('dueTask' in entry) {
    const { due } = entry.dueTask;
    return due && !isDateOnly(due)
      ? [CALENDAR_TEXT.due, formatTime(Date.parse(due), format)]
      : [CALENDAR_TEXT.due];
  }
  if (containsInterval(entry, day)) return [SCHEDULE_TEXT.allDay];
  const start =
    entry.start < day.start ? CALENDAR_TEXT.agenda.until : formatTime(entry.start, format);
  return entry.end > day.end ? [start] : [start, formatTime(entry.end, format)];
}

function getEntryText(entry: DayEntry, day: Interval, format: TimeFormatOptions): EntryText {
  if ('dueTask' in entry) {
    const { title, estimateMin } = entry.dueTask;
    const details = estimateMin ? formatDuration(estimateMin) : '';
    return { title, label: CALENDAR_TEXT.dueTask(title), details, icon: DUE_ICON };
  }
  const duration = formatDuration(getDurationMin(entry));
  if ('offer' in entry) {
    const title = OFFERS_TEXT.heldFor(entry.offer.label);
    return {
      title,
      label: `${title}, ${formatTimeRange(entry, format)}`,
      details: duration,
      icon: HOLD_ICON,
    };
  }
  const details = [
    containsInterval(day, entry) ? !entry.allDay && duration : formatItemTime(entry, format),
    entry.block && formatBlockStatus(entry.block),
    entry.event?.location,
  ];
  return {
    title: entry.title,
    label: formatItemLabel(entry, format),
    details: details.filter(Boolean).join(' · '),
    icon: getStatusIcon(entry),
  };
}

export const AgendaEntry = memo(function AgendaEntry({
  day,
  entry,
  actions,
}: AgendaEntryProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const user = useUser();
  const isHold = 'offer' in entry;
  const { title, label, details, icon } = getEntryText(entry, day, user);
  const accent = theme.getAccent(isHold ? 'primaryText' : entry.color);
  const isPlanned = isHold || ('block' in entry && Boolean(entry.block));

  function openEntry(): void {
    if ('offer' in entry) actions.openHold(entry);
    else if ('dueTask' in entry) actions.openTask(entry.id);
    else actions.openItem(entry);
  }

  return (
    <Touchable aria-label={label} onPress={openEntry} style={styles.row}>
      <View style={user.clockFormat === '12h' ? styles.wideTimes : styles.times}>
        {formatTimeLines(entry, day, user).map((line, index) => (
          <AppText
            key={index}
            variant={index === 0 ? 'label' : 'caption'}
            color={index === 0 ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {line}
          </AppText>
        ))}
      </View>
      <View
        style={[
          styles.edge,
          isPlanned ? [styles.hollowEdge, { borderColor: accent }] : { backgroundColor: accent },
        ]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isHold ? 'primaryText' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {details ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
      </View>
      {!isHold && <SyncMarker recordId={entry.id} />}
      {icon && <Icon name={icon} size={18} color={accent} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.track,
  },
  times: { minWidth: 46 },
  wideTimes: { minWidth: 66 },
  edge: { width: 4, alignSelf: 'stretch', marginRight: SPACING.xxs, borderRadius: RADIUS.pill },
  hollowEdge: { borderWidth: 1 },
  text: { flex: 1 },
}));
