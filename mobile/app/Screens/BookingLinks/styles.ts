import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  row: { marginBottom: 10 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  action: { flexGrow: 1 },
  guestRow: { flexWrap: 'nowrap' },
  email: { flex: 1 },
});
