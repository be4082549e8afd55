import { AppText } from '@Components/AppText';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import {
  type DraftBlock,
  formatDuration,
  formatTime,
  getDurationMin,
  getPlanItemId,
  type Interval,
} from '@daylark/core';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TimelineEntry, TimelineSegment } from '../buildTimeline';
import type { PlanReview } from '../hooks/usePlanReview';
import { BlockCard } from './BlockCard';
import { BlockSheet } from './BlockSheet';
import { BusyTile } from './BusyTile';

/** A row grows past this scale only to fit its text and its touch target. */
const POINTS_PER_MINUTE = 1.2;
const MIN_LABELED_GAP_MIN = 30;
const HOUR_LABEL_WIDTHS = { '24h': 46, '12h': 68 };

function getTopOffset(time: number, { start, end }: Interval): `${number}%` {
  return `${((time - start) / (end - start)) * 100}%`;
}

export function PlanTimeline({ review }: { review: PlanReview }): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const { fontScale } = useWindowDimensions();
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const [openBlock, setOpenBlock] = useState<DraftBlock | null>(null);
  const labelWidth = HOUR_LABEL_WIDTHS[user.clockFormat] * Math.min(fontScale, COMPACT_FONT_SCALE);
  const isOpenBlock = (block: DraftBlock): boolean =>
    block.start === openBlock?.start && getPlanItemId(block) === getPlanItemId(openBlock);

  function renderHour(time: number, segment: Interval, hasLine: boolean): ReactElement {
    return (
      <View key={time} aria-hidden style={[styles.hour, { top: getTopOffset(time, segment) }]}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ width: labelWidth }}
        >
          {formatTime(time, user)}
        </AppText>
        {hasLine && <View style={styles.hourLine} />}
      </View>
    );
  }

  function renderEntry(entry: TimelineEntry, index: number): ReactElement {
    return (
      <View key={index} role="listitem" style={[styles.entry, { flexGrow: getDurationMin(entry) }]}>
        {'block' in entry ? (
          <BlockCard
            block={entry.block}
            review={review}
            onPress={() => setOpenBlock(entry.block)}
          />
        ) : (
          <BusyTile entry={entry} records={review.plannedRecords} onOpen={setOpenEventId} />
        )}
      </View>
    );
  }

  function renderSegment(segment: TimelineSegment): ReactElement {
    const { start, hours, entries, freeMin, labelTime } = segment;
    const isGap = entries.length === 0;
    return (
      <View
        key={start}
        style={[
          styles.segment,
          { minHeight: getDurationMin(segment) * POINTS_PER_MINUTE, paddingLeft: labelWidth },
        ]}
      >
        {hours.map((time) => renderHour(time, segment, isGap))}
        {entries.map(renderEntry)}
        {isGap && labelTime !== null && freeMin >= MIN_LABELED_GAP_MIN && (
          <AppText
            variant="caption"
            color="success"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.gapLabel, { top: getTopOffset(labelTime, segment), left: labelWidth }]}
          >
            {PLAN_TEXT.timeline.free(formatDuration(freeMin))}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <>
      <View role="list" style={styles.timeline}>
        {review.timeline.map(renderSegment)}
      </View>
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
      <BlockSheet
        block={review.draft.blocks.find(isOpenBlock)}
        review={review}
        onClose={() => setOpenBlock(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { marginTop: SPACING.xs },
  segment: { justifyContent: 'center' },
  entry: { paddingVertical: 1 },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  gapLabel: { position: 'absolute', marginLeft: SPACING.md, transform: [{ translateY: '-50%' }] },
}));
