import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { formatCount } from '@daylark/core';
import { DUE_ICON } from '@Features/Events/itemAppearance';
import { getTileHitSlop } from '@Features/Events/tileStyles';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySchedule } from '../daySchedule';
import type { CalendarActions } from '../types';

type DueRowProps = { days: readonly DaySchedule[]; actions: CalendarActions };

const ROW_HEIGHT = 28;

export function DueLabel(): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={1.15}
      style={styles.label}
    >
      {TEXT.due}
    </AppText>
  );
}

/** One cell for each of `days`. A cell opens its only task, or lists several. */
export function DueRow({ days, actions }: DueRowProps): ReactElement | null {
  const { getAccent } = useTheme();
  if (days.every((day) => day.dueItems.length === 0)) return null;
  const showsTitles = days.length <= 3;

  function renderCell({ date, dueItems }: DaySchedule): ReactElement {
    const [firstItem] = dueItems;
    if (!firstItem) return <View key={date} style={styles.cell} />;
    const count = dueItems.length;
    const titles = dueItems.map(({ title }) => title).join(', ');
    const text = count === 1 || days.length === 1 ? titles : formatCount(count, 'task');
    return (
      <Touchable
        key={date}
        aria-label={TEXT.dueTask(titles)}
        hitSlop={getTileHitSlop({ top: 0, height: ROW_HEIGHT })}
        onPress={() =>
          count === 1 ? actions.openTask(firstItem.id) : actions.openOverflow(date, dueItems)
        }
        style={[styles.cell, !showsTitles && styles.narrowCell]}
      >
        <Icon name={DUE_ICON} size={15} color={getAccent(firstItem.color)} />
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {showsTitles ? text : count}
        </AppText>
      </Touchable>
    );
  }

  return <View style={styles.row}>{days.map(renderCell)}</View>;
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row' },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.xxs,
  },
  narrowCell: { justifyContent: 'center', gap: SPACING.xxs },
  text: { flexShrink: 1 },
  label: { paddingRight: SPACING.sm, fontSize: 13, lineHeight: ROW_HEIGHT, textAlign: 'right' },
});
