import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { DAY_MIN } from '@daylark/core';
import { GUTTER_WIDTH, toPoints } from '@Features/Events/timeGridMetrics';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, getTint }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  periodBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
  },
  period: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  periodTitle: { flexDirection: 'row', alignItems: 'center' },
  periodName: { flexShrink: 1 },
  // Leaves each of the seven dates a 44-point target on a 320-point screen.
  weekStrip: { paddingHorizontal: 6, paddingBottom: SPACING.sm },
  gridHeader: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  gridCorner: { width: GUTTER_WIDTH, justifyContent: 'flex-end', bottom: SPACING.xs },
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
    // The hour labels begin inside the screen margin, and the card must cover them whole.
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
}));
