import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { TimeField } from '@Components/Fields/TimeField';
import { Sheet } from '@Components/Sheet';
import { Stepper } from '@Components/Stepper';
import { PLAN_TEXT } from '@Constants/Text/plan';
import {
  type DraftBlock,
  formatDuration,
  formatTime,
  formatTimeRange,
  getBlockSubject,
  getDurationMin,
  type Interval,
  MINUTE_MS,
  SLOT_STEP_MIN,
  toWallTime,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { checkBlockTime, listFreeStarts, resolveStart } from '../blockTimes';
import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.editor;

type BlockSheetProps = { block: DraftBlock | undefined; review: PlanReview; onClose: () => void };

export function BlockSheet({ block, review, onClose }: BlockSheetProps): ReactElement {
  const user = useUser();
  const now = useNow();
  const [interval, setInterval] = useSheetDraft<Interval | undefined>(block !== undefined, block);
  if (!block || !interval) {
    return (
      <Sheet visible={false} onClose={onClose}>
        {null}
      </Sheet>
    );
  }

  const durationMin = getDurationMin(interval);
  const context = { review, block, now };
  const { error, hint } = checkBlockTime(interval, context);
  const freeStarts = listFreeStarts(durationMin, context);
  const setTimes = (start: number, minutes: number): void =>
    setInterval({ start, end: start + minutes * MINUTE_MS });

  const saveBlock = (): void => {
    review.setBlockTime(block, interval);
    onClose();
  };

  return (
    <Sheet
      visible
      title={getBlockSubject(review.plannedRecords, block).title}
      onClose={onClose}
      footer={
        <Button
          label={TEXT.save(formatTimeRange(interval, user))}
          disabled={error !== undefined}
          onPress={saveBlock}
        />
      }
    >
      <TimeField
        label={TEXT.start}
        value={toWallTime(interval.start, user.timeZone)}
        clockFormat={user.clockFormat}
        error={error}
        hint={hint}
        onChange={(time) => time && setTimes(resolveStart(time, review.date, user), durationMin)}
      />
      {freeStarts.length > 0 && (
        <FieldFrame label={TEXT.freeTimes}>
          <ChipRow>
            {freeStarts.map((start) => (
              <Chip
                key={start}
                label={formatTime(start, user)}
                selected={start === interval.start}
                onPress={() => setTimes(start, durationMin)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      <FieldFrame label={TEXT.length}>
        <Stepper
          text={formatDuration(durationMin)}
          decrementLabel={TEXT.shorter}
          incrementLabel={TEXT.longer}
          canDecrement={durationMin > SLOT_STEP_MIN}
          onStep={(direction) => {
            const roundSteps = direction > 0 ? Math.floor : Math.ceil;
            setTimes(
              interval.start,
              (roundSteps(durationMin / SLOT_STEP_MIN) + direction) * SLOT_STEP_MIN,
            );
          }}
        />
      </FieldFrame>
    </Sheet>
  );
}
