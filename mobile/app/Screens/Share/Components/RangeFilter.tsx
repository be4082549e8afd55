import { Chip } from '@Components/Chip';
import { DateRangeSheet } from '@Components/Fields/DateRangeSheet';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import { INPUT_LIMITS, SLOT_RANGE_PRESETS, type SlotRange } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import { formatRange } from '../formatPicker';

type RangeFilterProps = {
  range: SlotRange;
  onChange: (changes: { range: SlotRange }) => void;
};

const TEXT = SHARE_TEXT.filters;
const OPTIONS: Option<SlotRange['preset']>[] = [
  ...SLOT_RANGE_PRESETS.map((value) => ({ value, label: TEXT.ranges[value] })),
  { value: 'custom', label: TEXT.customRange },
];

export function RangeFilter({ range, onChange }: RangeFilterProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'menu' | 'dates' | null>(null);
  const rangeText = formatRange(range, user);

  function selectPreset(preset: SlotRange['preset']): void {
    if (preset === 'custom') setOpenSheet('dates');
    else onChange({ range: { preset } });
  }

  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        label={rangeText}
        aria-label={`${TEXT.days}, ${rangeText}`}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        visible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={TEXT.days}
        options={OPTIONS}
        value={range.preset}
        onSelect={selectPreset}
      />
      <DateRangeSheet
        visible={openSheet === 'dates'}
        onClose={() => setOpenSheet(null)}
        value={range.preset === 'custom' ? range : null}
        today={today}
        maxDayCount={INPUT_LIMITS.shareRangeDays}
        onSelect={(dates) => onChange({ range: { ...dates, preset: 'custom' } })}
      />
    </>
  );
}
