import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { addDays, formatDuration, formatRelativeDate, type LocalDate } from '@daylark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

type DayBarProps = {
  date: LocalDate;
  today: LocalDate;
  itemCount: number;
  freeMin: number;
  onSelect: (date: LocalDate) => void;
};

export function DayBar({ date, today, itemCount, freeMin, onSelect }: DayBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dayBar}>
      <View style={styles.daySummary}>
        <AppText role="heading" variant="bodyStrong">
          {formatRelativeDate(date, today)}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {CALENDAR_TEXT.eventCount(itemCount)}
          {freeMin > 0 && ' · '}
          {freeMin > 0 && (
            <AppText variant="caption" color="success">
              {CALENDAR_TEXT.freeTime(formatDuration(freeMin))}
            </AppText>
          )}
        </AppText>
      </View>
      {date !== today && (
        <Button
          variant="secondary"
          size="small"
          label={CALENDAR_TEXT.today}
          aria-label={CALENDAR_TEXT.goToToday}
          onPress={() => onSelect(today)}
        />
      )}
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={CALENDAR_TEXT.previousDay}
        onPress={() => onSelect(addDays(date, -1))}
      />
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={CALENDAR_TEXT.nextDay}
        onPress={() => onSelect(addDays(date, 1))}
      />
    </View>
  );
}
