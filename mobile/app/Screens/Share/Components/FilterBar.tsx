import { ChipRow } from '@Components/ChipRow';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SlotPicker } from '../hooks/useSlotPicker';
import { DurationFilter } from './DurationFilter';
import { HoursFilter } from './HoursFilter';
import { RangeFilter } from './RangeFilter';
import { AudienceChips, PeopleChips } from './RecipientChips';
import { ZoneFilter } from './ZoneFilter';

/** In a shorter window the chips share one row, which leaves more height for the slots. */
const MIN_TWO_ROW_HEIGHT = 640;

export function FilterBar({ picker }: { picker: SlotPicker }): ReactElement {
  const { search, slotCount, recipientCity, refilledOffer, actions } = picker;
  const { query } = search;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TWO_ROW_HEIGHT;
  // "Send again" has its recipient.
  const audienceChips = !refilledOffer && <AudienceChips query={query} actions={actions} />;
  const peopleChips = !refilledOffer && <PeopleChips query={query} actions={actions} />;

  return (
    <View style={styles.bar}>
      {!isCompact && !refilledOffer && (
        <ChipRow scroll>
          {audienceChips}
          {peopleChips}
        </ChipRow>
      )}
      <ChipRow scroll>
        {isCompact && audienceChips}
        {isCompact && peopleChips}
        <RangeFilter range={query.range} onChange={actions.updateQuery} />
        <DurationFilter durationMin={query.durationMin} onChange={actions.setDuration} />
        <ZoneFilter
          timeZone={query.recipientTimeZone}
          city={recipientCity}
          onChange={actions.setRecipientZone}
        />
        <HoursFilter search={search} slotCount={slotCount} actions={actions} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
