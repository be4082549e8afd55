import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { Stepper } from '@Components/Stepper';
import { CONTROLS_TEXT, FIELDS_TEXT } from '@Constants/Text/controls';
import { DAY_MIN, formatDuration } from '@daylark/core';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { clampValue } from '@Utils/clampValue';
import { stepDuration } from '@Utils/stepDuration';
import type { ReactElement } from 'react';

import { ChoiceGrid } from './ChoiceGrid';
import type { PickerSheetProps } from './types';

/** Inclusive bounds, in minutes. */
export type DurationLimits = { min?: number; max?: number };

const TEXT = FIELDS_TEXT.duration;
const DEFAULT_DURATION_MIN = 30;
const COLUMN_COUNT = 4;
const COMMON_DURATIONS_MIN = [
  5, 10, 15, 20, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720, 900, 1200, 1800,
];

export function DurationSheet({
  visible,
  onClose,
  title = TEXT.title,
  value,
  min = 5,
  max = DAY_MIN,
  onSelect,
}: PickerSheetProps<number> & DurationLimits): ReactElement {
  const [draftMin, setDraftMin] = useSheetDraft(visible, value ?? DEFAULT_DURATION_MIN);
  const durationMin = clampValue(draftMin, min, max);
  const choices = COMMON_DURATIONS_MIN.filter((choice) => choice >= min && choice <= max);

  function confirmDuration(): void {
    onClose();
    onSelect(durationMin);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label={CONTROLS_TEXT.done} onPress={confirmDuration} />}
    >
      <Stepper
        text={formatDuration(durationMin)}
        decrementLabel={TEXT.decrement}
        incrementLabel={TEXT.increment}
        canDecrement={durationMin > min}
        canIncrement={durationMin < max}
        onStep={(direction) => setDraftMin(stepDuration(durationMin, direction))}
      />
      <ChoiceGrid
        label={title}
        values={choices}
        columnCount={COLUMN_COUNT}
        selectedValue={durationMin}
        formatValue={formatDuration}
        onSelect={setDraftMin}
      />
    </Sheet>
  );
}
