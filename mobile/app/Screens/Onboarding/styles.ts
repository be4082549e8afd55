import { RADIUS, SPACING } from '@Constants/Theme';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.screen,
  },
  skipButton: { marginLeft: 'auto' },
  page: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  // A common height keeps Lark and the title level from page to page.
  controls: { minHeight: 140, gap: SPACING.md, marginBottom: SPACING.xxl },
  error: { marginHorizontal: SPACING.screen },
  footer: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primaryText },
  roundButtonRing: {
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: addAlpha(colors.primary, 0.22),
  },
  roundButton: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
