import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { type Weekday, WEEKDAY_NAMES, WEEKDAYS } from '@daylark/core';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type WeekdayPickerProps = {
  label: string;
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
};

export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  function toggleWeekday(toggledDay: Weekday): void {
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggledDay)));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.target, isNarrow ? styles.wrappedTarget : styles.inlineTarget]}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {WEEKDAY_NAMES[weekday].slice(0, 2)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven targets need the card's padding too.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  inlineTarget: { flex: 1 },
  // Seven 44-point targets do not fit a narrow card, so the weekend takes a second row.
  wrappedTarget: { width: '20%' },
  target: { height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
