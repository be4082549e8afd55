import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { formatWeekday, WEEKDAYS } from '@daylark/core';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

/** The column headings of a month. */
export function WeekdayHeader({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.row, style]}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(weekday)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
});
