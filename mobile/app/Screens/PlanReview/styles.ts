import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
  primaryAction: { flexGrow: 4 },
  approvedBlocks: { gap: 6, paddingHorizontal: SPACING.xs },
});
