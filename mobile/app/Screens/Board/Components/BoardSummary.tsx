import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { ProgressBar } from '@Components/ProgressBar';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { BOARD_TEXT } from '@Constants/Text/boards';
import { SPACING } from '@Constants/Theme';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

type BoardSummaryProps = { areaId: string; doneCount: number; openCount: number };

/** In points. On a shorter screen the summary would leave no room for rows above the keyboard. */
const MIN_WINDOW_HEIGHT = 700;

export function BoardSummary({
  areaId,
  doneCount,
  openCount,
}: BoardSummaryProps): ReactElement | null {
  const area = useRecordTable('area').get(areaId);
  const { getAccent } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const totalCount = doneCount + openCount;
  if (!area || height < MIN_WINDOW_HEIGHT * fontScale) return null;

  return (
    <View style={styles.summary}>
      <IconTile round size={36} icon={AREA_ICON_NAMES[area.icon]} color={area.color} />
      <View style={styles.content}>
        <View style={styles.row}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {area.name}
          </AppText>
          {totalCount > 0 && (
            <AppText variant="caption" color={getAccent(area.color)}>
              {BOARD_TEXT.progress(doneCount, totalCount)}
            </AppText>
          )}
        </View>
        <ProgressBar value={doneCount / Math.max(1, totalCount)} color={area.color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, gap: 6, paddingBottom: SPACING.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
