import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { DateRangeSheet } from '@Components/Fields/DateRangeSheet';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import { INPUT_LIMITS, type LocalDate, SLOT_RANGE_PRESETS, type SlotRange } from '@daylark/core';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatRange } from '../formatPicker';

type RangeFilterProps = {
  range: SlotRange;
  today: LocalDate;
  /** One chip that opens a menu, instead of a row with a chip for each range. */
  compact?: boolean;
  onChange: (range: SlotRange) => void;
};

const TEXT = SHARE_TEXT.filters;
const OPTIONS: Option<SlotRange['preset']>[] = [
  ...SLOT_RANGE_PRESETS.map((value) => ({ value, label: TEXT.ranges[value] })),
  { value: 'custom', label: TEXT.customRange },
];

export function RangeFilter({
  range,
  today,
  compact = false,
  onChange,
}: RangeFilterProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'dates' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isNearEnd = range.preset === 'nextWeek' || range.preset === 'custom';
  const rangeText = formatRange(range);

  // Keeps the selected chip in view.
  useEffect(() => {
    if (isNearEnd) scrollRef.current?.scrollToEnd({ animated });
    else scrollRef.current?.scrollTo({ x: 0, animated });
  }, [isNearEnd, rangeText, animated]);

  function selectPreset(preset: SlotRange['preset']): void {
    if (preset === 'custom') setOpenSheet('dates');
    else onChange({ preset });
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
        onSelect={(dates) => onChange({ ...dates, preset: 'custom' })}
      />
    </>
  );
}
