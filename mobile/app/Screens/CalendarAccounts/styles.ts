import { FONTS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { StyleSheet } from 'react-native';

export const useStyles = createThemedStyles(({ colors }) => ({
  account: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.track,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  flexibleText: { flex: 1 },
  columnLabels: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 7 },
  calendarRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  calendarName: { fontFamily: FONTS.medium },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -SPACING.sm,
  },
  footerAction: { marginRight: -SPACING.sm },
}));
