import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SPACING } from '@Constants/Theme';
import {
  containsInterval,
  formatDuration,
  formatTime,
  formatTimeRange,
  getDurationMin,
  type Hold,
  type Interval,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import {
  formatBlockStatus,
  formatItemLabel,
  formatItemTime,
} from '@Features/Events/formatScheduleItem';
import { getItemFill, getStatusIcon } from '@Features/Events/itemAppearance';
import { HOLD_ICON } from '@Features/Offers/offerPhase';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarActions } from '../types';

type AgendaEntryProps = { day: Interval; entry: ScheduleItem | Hold; actions: CalendarActions };

type EntryText = { title: string; label: string; details: string; icon: IconName | undefined };

/** The two lines of the time column, for the part of `entry` that lies in `day`. */
function formatTimeLines(entry: Interval, day: Interval, format: TimeFormatOptions): string[] {
  if (containsInterval(entry, day)) return [SCHEDULE_TEXT.allDay];
  const start =
    entry.start < day.start ? CALENDAR_TEXT.agenda.until : formatTime(entry.start, format);
  return entry.end > day.end ? [start] : [start, formatTime(entry.end, format)];
}

function getEntryText(
  entry: ScheduleItem | Hold,
  day: Interval,
  format: TimeFormatOptions,
): EntryText {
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
  const fill = isHold
    ? styles.hold
    : [
        { backgroundColor: getItemFill(entry, theme), borderColor: accent },
        entry.block && styles.block,
      ];

  return (
    <Touchable
      aria-label={label}
      onPress={() => (isHold ? actions.openHold(entry) : actions.openItem(entry))}
      style={styles.row}
    >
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
      <View style={[styles.card, fill]}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={isHold ? 'primaryText' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          {details ? (
            <AppText variant="caption" numberOfLines={2} style={styles.details}>
              {details}
            </AppText>
          ) : null}
        </View>
        {!isHold && <SyncMarker recordId={entry.id} />}
        {icon && <Icon name={icon} size={18} color={accent} />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ getTint }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 3 },
  times: { minWidth: 52 },
  wideTimes: { minWidth: 68 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  block: { borderWidth: 1, borderStyle: 'dashed' },
  hold: {
    borderWidth: 1,
    borderStyle: 'dotted',
    borderColor: getTint('primaryText', 0.6),
    backgroundColor: getTint('primaryText', 0.07),
  },
  text: { flex: 1 },
  details: { fontFamily: FONTS.regular },
}));
