import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { DateRangeSheet } from '@Components/Fields/DateRangeSheet';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import { INPUT_LIMITS, SLOT_RANGE_PRESETS, type SlotRange } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatRange } from '../formatPicker';
import { useChangeEffect } from '../hooks/useChangeEffect';

type RangeFilterProps = {
  range: SlotRange;
  /** One chip that opens a menu, instead of a row with a chip for each range. */
  compact?: boolean;
  onChange: (changes: { range: SlotRange }) => void;
};

const TEXT = SHARE_TEXT.filters;
const OPTIONS: Option<SlotRange['preset']>[] = [
  ...SLOT_RANGE_PRESETS.map((value) => ({ value, label: TEXT.ranges[value] })),
  { value: 'custom', label: TEXT.customRange },
];

export function RangeFilter({ range, compact = false, onChange }: RangeFilterProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'menu' | 'dates' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isNearEnd = range.preset === 'nextWeek' || range.preset === 'custom';
  const rangeText = formatRange(range, user);

  // Keeps the selected chip in view.
  useChangeEffect(rangeText, () => {
    if (isNearEnd) scrollRef.current?.scrollToEnd({ animated });
    else scrollRef.current?.scrollTo({ x: 0, animated });
  });

  function selectPreset(preset: SlotRange['preset']): void {
    if (preset === 'custom') setOpenSheet('dates');
    else onChange({ range: { preset } });
  }

  return (
    <>
      {compact ? (
        <Chip
          icon="calendar-blank-outline"
          label={rangeText}
          aria-label={`${TEXT.days}, ${rangeText}`}
          onPress={() => setOpenSheet('menu')}
        />
      ) : (
        <ChipRow scroll scrollRef={scrollRef}>
          {OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              icon={value === 'custom' ? 'calendar-blank-outline' : undefined}
              label={value === range.preset ? rangeText : label}
              selected={value === range.preset}
              onPress={() => selectPreset(value)}
            />
          ))}
        </ChipRow>
      )}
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
