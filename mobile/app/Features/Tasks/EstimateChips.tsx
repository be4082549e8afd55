import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { formatDuration } from '@daylark/core';
import type { ReactElement } from 'react';

const ESTIMATE_MINS = [15, 30, 60, 120];

type EstimateChipsProps = {
  /** When omitted, the chips are buttons with no selected state. */
  value?: number | null;
  onSelect: (estimateMin: number) => void;
};

export function EstimateChips({ value, onSelect }: EstimateChipsProps): ReactElement {
  return (
    <ChipRow>
      {ESTIMATE_MINS.map((estimateMin) => (
        <Chip
          key={estimateMin}
          label={formatDuration(estimateMin)}
          selected={value === undefined ? undefined : value === estimateMin}
          onPress={() => onSelect(estimateMin)}
        />
      ))}
    </ChipRow>
  );
}
