import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DateSheet } from '@Components/Fields/DateSheet';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { formatDuration, type LocalDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type CalendarView, formatPeriod, listPeriodDates } from '../calendarViews';
import { listDistinctItems } from '../daySchedule';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useStyles } from '../styles';

type PeriodBarProps = {
  view: CalendarView;
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onStep: (step: number) => void;
};

/** Names and sums up the visible dates, and holds the tap alternatives to swiping. */
export function PeriodBar({ view, date, onSelect, onStep }: PeriodBarProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const days = useDaySchedules(listPeriodDates(view, date));
  const period = formatPeriod(view, date, today, user);
  const countText = TEXT.eventCount(listDistinctItems(days).length);
  const freeMin = days.reduce((sum, day) => sum + (day.freeTime?.freeMin ?? 0), 0);
  const freeText = freeMin > 0 ? TEXT.freeTime(formatDuration(freeMin)) : null;

  return (
    <View style={styles.periodBar}>
      <Touchable
        aria-label={[TEXT.pickDate, period, countText, freeText].filter(Boolean).join(', ')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.period}
      >
        <View style={styles.periodTitle}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.periodName}>
            {period}
          </AppText>
          <Icon name="menu-down" color="textMuted" />
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {freeText ? `${countText} · ` : countText}
          <AppText variant="caption" color="success">
            {freeText ? preventLineBreaks(freeText) : null}
          </AppText>
        </AppText>
      </Touchable>
      {date !== today && (
        <Button
          variant="secondary"
          size="small"
          label={TEXT.today}
          aria-label={TEXT.goToToday}
          onPress={() => onSelect(today)}
        />
      )}
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={TEXT.previous(TEXT.stepUnits[view])}
        onPress={() => onStep(-1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={TEXT.next(TEXT.stepUnits[view])}
        onPress={() => onStep(1)}
      />
      <DateSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={TEXT.pickDate}
        value={date}
        today={today}
        onSelect={onSelect}
      />
    </View>
  );
}
