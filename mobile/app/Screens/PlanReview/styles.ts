import { RADIUS, SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
  primaryAction: { flexGrow: 4 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  busyTile: { borderLeftWidth: 4, borderRadius: RADIUS.sm },
  backlogHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  backlogTitle: { flex: 1 },
  approvedBlocks: { gap: 6, paddingHorizontal: SPACING.xs },
});
