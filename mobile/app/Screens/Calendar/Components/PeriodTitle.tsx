import { AppText } from '@Components/AppText';
import { DateSheet } from '@Components/Fields/DateSheet';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { formatMonth, type LocalDate } from '@daylark/core';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type CalendarView, formatPeriod } from '../calendarViews';
import { useStyles } from '../styles';

type PeriodTitleProps = {
  view: CalendarView;
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onStep: (step: number) => void;
};

/** In points at the default font scale. Below it the month's name is abbreviated. */
const MIN_FULL_MONTH_WIDTH = 390;

/** The header's title: the month, which opens a date picker, between the tap alternatives to swiping. */
export function PeriodTitle({ view, date, onSelect, onStep }: PeriodTitleProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = formatMonth(date);
  const title = useIsNarrowScreen(MIN_FULL_MONTH_WIDTH)
    ? month.replace(/^(\w{3})\w+/, '$1')
    : month;

  return (
    <View style={styles.periodTitle}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={TEXT.previous(TEXT.stepUnits[view])}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={[TEXT.pickDate, formatPeriod(view, date, today, user), title].join(', ')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.period}
      >
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {title}
        </AppText>
      </Touchable>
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
