import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { gap: 10, paddingBottom: SPACING.sm },
  section: { gap: SPACING.sm },
  separator: { height: SPACING.sm },
});
