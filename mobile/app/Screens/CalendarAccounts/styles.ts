import { FONTS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm },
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
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerAction: { marginRight: -SPACING.sm },
}));
