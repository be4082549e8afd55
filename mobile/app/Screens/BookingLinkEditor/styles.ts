import { FONTS, RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: SPACING.sm },
  previewRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  previewTitle: { flexGrow: 1 },
  previewDate: { minWidth: 82 },
  timePill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  time: { fontFamily: FONTS.medium },
}));
