import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { BOARD_TEXT } from '@Constants/Text/boards';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Theme';
import { type Board, countColumnItems, type GoalSummary, TASK_STATUSES } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

type BoardCardProps = { board: Board; color: string; goalSummaries: GoalSummary[] };

export const BOARD_ICON = 'view-column-outline';

export const BoardCard = memo(function BoardCard({
  board,
  color,
  goalSummaries,
}: BoardCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const accent = useTheme().getAccent(color);
  const counts = countColumnItems({ task: useRecordTable('task') }, goalSummaries, board.id);

  return (
    <Card onPress={() => navigation.navigate('Board', { boardId: board.id })} style={styles.card}>
      <View style={styles.header}>
        <Icon name={BOARD_ICON} color={accent} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {board.name}
        </AppText>
        <SyncMarker recordId={board.id} />
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <View style={styles.columns}>
        {TASK_STATUSES.map((column) => (
          <View key={column} style={styles.column}>
            <AppText variant="heading" color={counts[column] > 0 ? accent : 'textMuted'}>
              {counts[column]}
            </AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {BOARD_TEXT.columnNames[column]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  columns: { flexDirection: 'row', gap: 6 },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
}));
