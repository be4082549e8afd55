import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  task: { paddingBottom: SPACING.sm },
  goalActions: { alignItems: 'center' },
});
