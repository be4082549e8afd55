import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { gap: 10, paddingBottom: SPACING.sm },
  section: { gap: SPACING.sm },
  list: { marginTop: SPACING.xs },
  // Keeps the 44-point target from making the section's header taller than the others.
  sectionAction: { marginVertical: -10, marginRight: -SPACING.sm },
});
