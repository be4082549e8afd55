import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  centeredActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  settingsCard: { paddingVertical: SPACING.xs },
  optionCard: { gap: SPACING.xs },
  optionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  unavailableTime: { textDecorationLine: 'line-through' },
  notes: { alignItems: 'flex-start', gap: SPACING.xs },
});
