import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SlotPicker } from '../hooks/useSlotPicker';
import { DurationFilter } from './DurationFilter';
import { HoursFilter } from './HoursFilter';
import { RangeFilter } from './RangeFilter';
import { ZoneFilter } from './ZoneFilter';

type FilterBarProps = Pick<SlotPicker, 'search' | 'slotCount' | 'recipientCity' | 'actions'> & {
  onAddTime: () => void;
};

/** In a shorter window the filters share one row, which leaves more height for the slots. */
const MIN_TWO_ROW_HEIGHT = 700;

export function FilterBar({
  search,
  slotCount,
  recipientCity,
  actions,
  onAddTime,
}: FilterBarProps): ReactElement {
  const { range, durationMin, recipientTimeZone } = search.query;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TWO_ROW_HEIGHT;
  const rangeFilter = (
    <RangeFilter range={range} compact={isCompact} onChange={actions.updateQuery} />
  );

  return (
    <View style={styles.bar}>
      {!isCompact && rangeFilter}
      <ChipRow scroll>
        {isCompact && rangeFilter}
        <DurationFilter durationMin={durationMin} onChange={actions.setDuration} />
        <HoursFilter search={search} slotCount={slotCount} actions={actions} />
        <ZoneFilter
          timeZone={recipientTimeZone}
          city={recipientCity}
          onChange={actions.setRecipientZone}
        />
        <Chip icon="plus" label={TEXT.addTime.title} onPress={onAddTime} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
