import { Card } from '@Components/Card';
import { Toggle } from '@Components/Toggle';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { type DraftBlock, formatTimeRange, toInterval } from '@daylark/core';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { formatBlockCaption } from '../formatBlockCaption';
import type { PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';
import { TileText } from './TileText';

const TEXT = PLAN_TEXT.block;

type BlockCardProps = { block: DraftBlock; review: PlanReview; onPress: () => void };

export function BlockCard({ block, review, onPress }: BlockCardProps): ReactElement {
  const user = useUser();
  const now = useNow();
  const { plannedRecords, draft, isReplan } = review;
  const { title, color } = getBlockAppearance(plannedRecords, block);
  const { isExcluded = false } = block;
  const time = formatTimeRange(block, user);

  function formatChange(): string | undefined {
    if (!isReplan || isExcluded) return undefined;
    const booked = draft.bookedBlocks.get(block);
    if (!booked) return TEXT.added;
    const previousTime = formatTimeRange(toInterval(booked), user);
    return previousTime === time ? undefined : TEXT.moved(previousTime);
  }

  return (
    <Card dashed color={isExcluded ? 'outline' : color} style={styles.tile}>
      <TileText
        title={title}
        lines={
          isExcluded
            ? [`${time} · ${TEXT.excluded}`]
            : formatBlockCaption(plannedRecords, block, now)
        }
        note={formatChange()}
        isMuted={isExcluded}
        onPress={onPress}
      />
      <Toggle
        label={TEXT.include(title)}
        value={!isExcluded}
        onChange={(isIncluded) => review.setBlockIncluded(block, isIncluded)}
      />
    </Card>
  );
}
