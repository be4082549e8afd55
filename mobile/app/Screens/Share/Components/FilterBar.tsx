import { Banner } from '@Components/Banner';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DurationFilter } from './DurationFilter';
import { HoursFilter } from './HoursFilter';
import { RangeFilter } from './RangeFilter';
import type { PickerViewProps } from './types';

/** In a shorter window the filters share one row, which leaves more height for the slots. */
const MIN_TWO_ROW_HEIGHT = 700;

export function FilterBar({ picker, onAddTime }: PickerViewProps): ReactElement {
  const { search, format, recipientCity, refilledOffer, actions } = picker;
  const { query, now } = search;
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TWO_ROW_HEIGHT;
  const rangeFilter = (
    <RangeFilter
      range={query.range}
      today={format.today}
      compact={isCompact}
      onChange={(range) => actions.updateQuery({ range })}
    />
  );

  return (
    <View style={styles.bar}>
      {refilledOffer && (
        <Banner
          tone="info"
          icon="refresh"
          text={TEXT.notices.refill(refilledOffer.label)}
          actionLabel={TEXT.notices.cancelRefill}
          onAction={actions.resetDraft}
          style={styles.banner}
        />
      )}
      {!isCompact && rangeFilter}
      <ChipRow scroll>
        {isCompact && rangeFilter}
        <DurationFilter durationMin={query.durationMin} onChange={actions.setDuration} />
        <HoursFilter picker={picker} />
        <Chip
          role="button"
          icon="earth"
          label={recipientCity ?? TEXT.filters.noZone}
          aria-label={[TEXT.filters.noZone, recipientCity].filter(Boolean).join(', ')}
          selected={recipientCity !== null}
          onPress={() => setIsZoneSheetOpen(true)}
        />
        <Chip icon="plus" label={TEXT.addTime.title} onPress={onAddTime} />
      </ChipRow>
      <TimeZoneSheet
        visible={isZoneSheetOpen}
        onClose={() => setIsZoneSheetOpen(false)}
        title={TEXT.filters.zone}
        value={query.recipientTimeZone}
        now={now}
        onSelect={actions.setRecipientZone}
        onClear={() => actions.setRecipientZone(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
  banner: { marginBottom: SPACING.xs },
});
