import { OFFERS_TEXT } from '@Constants/Text/offers';
import { formatTimeRange } from '@daylark/core';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { HOLD_ICON } from '@Features/Offers/offerPhase';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';
import { BlockCard } from './BlockCard';
import { TimelineRow } from './TimelineRow';

export function PlanTimeline({ review }: { review: PlanReview }): ReactElement {
  const user = useUser();
  const [openEventId, setOpenEventId] = useState<string | null>(null);

  return (
    <>
      <View role="list" style={styles.section}>
        {review.timeline.map((entry) => (
          <View key={entry.id} role="listitem">
            {'block' in entry && (
              <BlockCard
                block={entry.block}
                isStale={!review.isDrafting && review.staleBlocks.includes(entry.block)}
                onToggle={review.setBlockIncluded}
                onOpen={setOpenEventId}
              />
            )}
            {'hold' in entry && (
              <TimelineRow
                icon={HOLD_ICON}
                time={formatTimeRange(entry.hold, user)}
                title={OFFERS_TEXT.heldFor(entry.hold.offer.label)}
              />
            )}
            {'item' in entry && (
              <TimelineRow
                icon="calendar-blank-outline"
                time={formatItemTime(entry.item, user)}
                title={entry.item.title}
              />
            )}
          </View>
        ))}
      </View>
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
    </>
  );
}
