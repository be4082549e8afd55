import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summaryCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1, gap: 1 },
  /** A row with its control underneath. */
  controlGroup: { paddingBottom: SPACING.md },
});
