import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  message: { gap: SPACING.xs },
  section: { gap: SPACING.sm },
  headerAction: { marginVertical: -SPACING.sm },
  reply: { alignSelf: 'flex-end', maxWidth: '90%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 3 },
});
