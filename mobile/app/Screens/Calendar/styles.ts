import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, getTint }) => ({
  // Leaves each of the seven dates a 44-point target on a 320-point screen.
  weekStrip: { paddingHorizontal: 6 },
  dayBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
  },
  syncBanner: { marginHorizontal: SPACING.screen, marginBottom: SPACING.sm },
  daySummary: { flex: 1, paddingRight: SPACING.xs },
  freeInterval: {
    position: 'absolute',
    left: SPACING.xxs,
    flexDirection: 'row',
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  freeLine: { width: 3, borderRadius: RADIUS.pill, backgroundColor: getTint('success', 0.5) },
  freeLabel: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    backgroundColor: colors.background,
  },
  emptyState: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    pointerEvents: 'none',
  },
}));
