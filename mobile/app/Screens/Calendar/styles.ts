import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { DAY_MIN } from '@daylark/core';
import { GUTTER_WIDTH, toPoints } from '@Features/Events/timeGridMetrics';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, getTint }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  // Takes the header's whole width, so that the arrows stay in place when the month changes.
  periodTitle: {
    flexBasis: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    marginHorizontal: -SPACING.sm,
  },
  period: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  todayButton: { position: 'absolute', right: SPACING.screen },
  // Leaves each of the seven dates a 44-point target on a 320-point screen.
  weekStrip: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: SPACING.xs },
  gridHeader: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  gridCorner: { width: GUTTER_WIDTH, justifyContent: 'flex-end' },
  allDayLabel: { marginBottom: SPACING.xs },
  columnHeading: { flex: 1, alignItems: 'center', paddingBottom: SPACING.xs },
  columnFreeTime: { minHeight: 18, fontSize: 12.5 },
  grid: { height: toPoints(DAY_MIN) },
  gridPages: { marginLeft: GUTTER_WIDTH },
  columns: { flex: 1, flexDirection: 'row' },
  columnLine: { flex: 1, width: 1, backgroundColor: addAlpha(colors.border, 0.5) },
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
    marginBottom: SPACING.xxl,
    // The hour labels begin inside the screen margin, and the card must cover them whole.
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
}));
