import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  settingsCard: { paddingVertical: SPACING.xs },
  optionCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // Takes the spare width while the button fits beside it; a wrapped button fills its own line.
  optionText: { flexGrow: 1000, flexShrink: 1, flexBasis: 116 },
  unavailableTime: { textDecorationLine: 'line-through' },
  notes: { alignItems: 'flex-start', gap: SPACING.xs, marginTop: SPACING.xs },
});
