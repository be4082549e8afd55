import { SIZES, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  hoursCard: { paddingVertical: SPACING.xxs, paddingRight: SPACING.sm },
  dayRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  dayButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
  },
  dayRanges: { flex: 1, textAlign: 'right' },
  rangeRow: { flexDirection: 'row', alignItems: 'flex-start' },
  rangeFields: { flex: 1 },
  // Clears the fields' labels.
  removeButton: { marginTop: 28, marginRight: -SPACING.sm },
}));
