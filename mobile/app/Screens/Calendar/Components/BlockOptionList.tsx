import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { TextField } from '@Components/Fields/TextField';
import { ItemCard } from '@Components/ItemCard';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import {
  formatDuration,
  formatTimeRange,
  getDurationMin,
  type Interval,
  MINUTE_MS,
} from '@daylark/core';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type BlockOption, useBlockOptions } from '../hooks/useBlockOptions';
import type { NewItemSlot } from '../types';

type BlockOptionListProps = {
  slot: NewItemSlot;
  onSelect: (option: BlockOption, interval: Interval) => void;
};

type BlockOptionCardProps = BlockOptionListProps & { option: BlockOption; freeInterval: Interval };

const TEXT = CALENDAR_TEXT.create;

function BlockOptionCard({
  option,
  slot,
  freeInterval,
  onSelect,
}: BlockOptionCardProps): ReactElement {
  const user = useUser();
  const areaStyle = useAreaStyle(option.record);
  const requestedMin = slot.durationMin ?? option.durationMin;
  const durationMin = Math.min(requestedMin, getDurationMin(freeInterval));
  const interval = { start: freeInterval.start, end: freeInterval.start + durationMin * MINUTE_MS };

  return (
    <ItemCard
      plain
      {...areaStyle}
      title={option.record.title}
      subtitle={`${formatTimeRange(interval, user)} · ${TEXT[option.kind]}`}
      caption={
        durationMin < requestedMin
          ? TEXT.shortened(formatDuration(durationMin), formatDuration(requestedMin))
          : undefined
      }
      onPress={() => onSelect(option, interval)}
    />
  );
}

/** Offers each task and goal the time that is really free from `slot` on. */
export function BlockOptionList({ slot, onSelect }: BlockOptionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const { freeInterval, options, isTruncated } = useBlockOptions(slot.start, query);
  if (!freeInterval) return <Banner tone="info" text={TEXT.noFreeTime} />;
  if (options.length === 0 && !query) return <Banner tone="info" text={TEXT.noSubjects} />;

  return (
    <>
      <AppText role="heading" variant="bodyStrong">
        {TEXT.blockHeading}
      </AppText>
      {(isTruncated || query !== '') && (
        <TextField
          label={TEXT.search}
          placeholder={TEXT.searchPlaceholder}
          value={query}
          onChange={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      <View>
        {options.map((option) => (
          <BlockOptionCard
            key={option.record.id}
            option={option}
            slot={slot}
            freeInterval={freeInterval}
            onSelect={onSelect}
          />
        ))}
      </View>
      {options.length === 0 && <AppText color="textMuted">{TEXT.noMatches}</AppText>}
    </>
  );
}
