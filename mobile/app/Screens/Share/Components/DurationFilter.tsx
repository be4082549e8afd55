import { Chip } from '@Components/Chip';
import { DurationSheet } from '@Components/Fields/DurationSheet';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import { formatDuration, SLOT_DURATION_PRESETS } from '@daylark/core';
import { type ReactElement, useState } from 'react';

type DurationFilterProps = { durationMin: number; onChange: (durationMin: number) => void };

const TEXT = SHARE_TEXT.filters;

export function DurationFilter({ durationMin, onChange }: DurationFilterProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const durationText = formatDuration(durationMin);
  const isPreset = SLOT_DURATION_PRESETS.includes(durationMin);
  const options: Option<number | 'custom'>[] = [
    ...SLOT_DURATION_PRESETS.map((value) => ({ value, label: formatDuration(value) })),
    { value: 'custom', label: TEXT.customDuration, detail: isPreset ? undefined : durationText },
  ];

  return (
    <>
      <Chip
        icon="timer-outline"
        label={durationText}
        aria-label={`${TEXT.duration}, ${durationText}`}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        visible={openSheet === 'presets'}
        onClose={() => setOpenSheet(null)}
        title={TEXT.durationTitle}
        options={options}
        value={isPreset ? durationMin : 'custom'}
        onSelect={(value) => (value === 'custom' ? setOpenSheet('custom') : onChange(value))}
      />
      <DurationSheet
        visible={openSheet === 'custom'}
        onClose={() => setOpenSheet(null)}
        title={TEXT.customDuration}
        value={durationMin}
        onSelect={onChange}
      />
    </>
  );
}
