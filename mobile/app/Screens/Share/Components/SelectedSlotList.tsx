import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { SHARE_TEXT } from '@Constants/Text/share';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatShortSlot, formatSlotLabel } from '../formatPicker';
import type { SlotPicker } from '../hooks/useSlotPicker';
import type { PickerSlot } from '../pickerDays';

const TEXT = SHARE_TEXT.selectedSlots;

type SelectedSlotProps = PickerSlot &
  Pick<SlotPicker, 'format'> & { onRemove: (slot: PickerSlot) => void };

const SelectedSlot = memo(function SelectedSlot({
  format,
  onRemove,
  ...slot
}: SelectedSlotProps): ReactElement {
  const styles = useStyles();
  const color = slot.problem ? 'error' : 'primaryText';
  return (
    <Touchable
      aria-label={TEXT.remove(formatSlotLabel(slot, format))}
      onPress={() => onRemove(slot)}
      style={styles.target}
    >
      <View style={[styles.selectedSlot, slot.problem && styles.invalidSlot]}>
        {slot.problem && <Icon name="alert-circle" size={14} color={color} />}
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.slotText}
        >
          {formatShortSlot(slot, format)}
        </AppText>
        <Icon name="close" size={13} color={color} />
      </View>
    </Touchable>
  );
});

/** Every selected slot, including those that the filters or the scroll position hide. */
export function SelectedSlotList({ picker }: { picker: SlotPicker }): ReactElement | null {
  const styles = useStyles();
  const { pickedSlots, slotCount, canPreselect, format, actions } = picker;
  const scrollRef = useRef<ScrollView>(null);
  const previousStartsRef = useRef(pickedSlots.map(({ start }) => start));
  const animated = !useReducedMotion();

  function scrollToAddedSlot(contentWidth: number): void {
    const starts = pickedSlots.map(({ start }) => start);
    const index = starts.findIndex((start) => !previousStartsRef.current.includes(start));
    previousStartsRef.current = starts;
    if (index === -1) return;
    const slotWidth = contentWidth / starts.length;
    scrollRef.current?.scrollTo({ x: Math.max(0, index - 1) * slotWidth, animated });
  }

  if (pickedSlots.length === 0) {
    if (slotCount === 0) return null;
    return (
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {TEXT.empty}
        </AppText>
        {canPreselect && !picker.isReservedForTasks && (
          <Button
            variant="text"
            size="small"
            icon="creation"
            label={TEXT.suggest}
            onPress={actions.preselectSlots}
          />
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label={TEXT.title} style={styles.row}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToAddedSlot}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.selectedSlots}
      >
        {pickedSlots.map((slot) => (
          <SelectedSlot key={slot.start} {...slot} format={format} onRemove={actions.toggleSlot} />
        ))}
      </ScrollView>
      <Button variant="text" size="small" label={TEXT.clear} onPress={actions.clearSelection} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  row: {
    minHeight: SIZES.touchTarget + 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hint: { flex: 1, paddingLeft: SPACING.screen },
  selectedSlots: { gap: 6, paddingLeft: SPACING.screen },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  selectedSlot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 5,
    paddingLeft: 9,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: getTint('primaryText'),
  },
  invalidSlot: { backgroundColor: getTint('error') },
  slotText: { fontFamily: FONTS.semiBold, fontSize: 13, letterSpacing: 0 },
}));
