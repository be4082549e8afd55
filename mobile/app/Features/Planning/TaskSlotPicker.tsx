import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import { SPACING } from '@Constants/Theme';
import { formatTime, type TaskSlot } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSlot, formatSlotDate } from './formatSlot';

const AFTER_DUE_ICON = 'alert-outline';

type TaskSlotPickerProps = Pick<
  ComponentProps<typeof ItemCard>,
  'title' | 'icon' | 'color' | 'caption'
> & {
  slots: readonly TaskSlot[];
  selectedSlot: TaskSlot;
  onSelect: (start: number) => void;
};

/** The unsaved block at `selectedSlot`, above its alternatives. */
export function TaskSlotPicker(props: TaskSlotPickerProps): ReactElement {
  const { slots, selectedSlot, onSelect, ...cardProps } = props;
  const today = useToday();
  const timeFormat = useUser();
  const getDateText = (slot: TaskSlot): string => formatSlotDate(slot, today, timeFormat);

  function renderChip(slot: TaskSlot): ReactElement {
    const slotText = formatSlot(slot, today, timeFormat);
    return (
      <Chip
        key={slot.start}
        label={formatTime(slot.start, timeFormat)}
        aria-label={slot.isAfterDue ? TEXT.afterDueLabel(slotText) : slotText}
        icon={slot.isAfterDue ? AFTER_DUE_ICON : undefined}
        selected={slot === selectedSlot}
        onPress={() => onSelect(slot.start)}
      />
    );
  }

  const alternatives = slots.length > 1 && (
    <View role="radiogroup" aria-label={TEXT.otherTimes}>
      <View style={styles.row}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {TEXT.otherTimes}
        </AppText>
        {slots.some(({ isAfterDue }) => isAfterDue) && (
          <View aria-hidden style={styles.legend}>
            <Icon name={AFTER_DUE_ICON} size={16} color="textMuted" />
            <AppText variant="caption" color="textMuted">
              {TEXT.afterDueLegend}
            </AppText>
          </View>
        )}
      </View>
      {[...new Set(slots.map(getDateText))].map((dateText) => (
        <View key={dateText} style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {dateText}
          </AppText>
          <ChipRow>
            {slots.filter((slot) => getDateText(slot) === dateText).map(renderChip)}
          </ChipRow>
        </View>
      ))}
    </View>
  );

  return (
    <>
      <ItemCard dashed {...cardProps} subtitle={formatSlot(selectedSlot, today, timeFormat)} />
      {selectedSlot.isAfterDue && <Banner tone="warning" text={TEXT.afterDue} />}
      {alternatives}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
