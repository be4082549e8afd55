import { SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  slot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  hold: { marginTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
