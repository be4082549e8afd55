import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { SHARE_TEXT } from '@Constants/Text/share';
import {
  type ColorToken,
  COMPACT_FONT_SCALE,
  FONTS,
  RADIUS,
  SIZES,
  SPACING,
} from '@Constants/Theme';
import { formatTime, type Interval } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatShortRecipientTime, formatSlotLabel, type SlotFormat } from '../formatPicker';
import type { PickerSlot } from '../pickerDays';

type SlotCellProps = { slot: PickerSlot; format: SlotFormat; onToggle: (slot: Interval) => void };

type CellDetail = { text: string; icon?: IconName };

const TEXT = SHARE_TEXT.slot;
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

function getDetail(slot: PickerSlot, format: SlotFormat): CellDetail | null {
  if (slot.problem) return { text: TEXT.problems[slot.problem] };
  const text = formatShortRecipientTime(slot.start, format);
  if (text === null) return slot.offer && { text: TEXT.offered };
  if (slot.offer) return { text, icon: 'account-clock' };
  return { text, icon: slot.isRecipientNight ? 'moon-waning-crescent' : undefined };
}

function getColors(slot: PickerSlot): { time: ColorToken; detail: ColorToken } {
  if (slot.problem) return { time: 'error', detail: 'error' };
  if (slot.isPicked) return { time: 'onPrimary', detail: 'onPrimary' };
  return {
    time: slot.isRecipientNight ? 'textMuted' : 'text',
    detail: slot.offer ? 'warning' : 'textMuted',
  };
}

export const SlotCell = memo(function SlotCell({
  slot,
  format,
  onToggle,
}: SlotCellProps): ReactElement {
  const styles = useStyles();
  const { isPicked = false, problem } = slot;
  const [digits, meridiem] = formatTime(slot.start, format).split(' ');
  const detail = getDetail(slot, format);
  const colors = getColors(slot);
  const { showsIcons } = format;

  return (
    <Touchable
      role="checkbox"
      aria-label={formatSlotLabel(slot, format)}
      aria-checked={isPicked}
      onPress={() => onToggle(slot)}
      style={[
        styles.cell,
        isPicked && styles.picked,
        slot.offer && styles.offered,
        problem && styles.invalid,
      ]}
    >
      <View style={styles.line}>
        {isPicked && showsIcons && (
          <Icon name={problem ? 'alert-circle' : 'check'} size={15} color={colors.time} />
        )}
        <AppText color={colors.time} style={styles.time} {...SINGLE_LINE_PROPS}>
          {digits}
          {meridiem ? <Text style={styles.meridiem}>{` ${meridiem}`}</Text> : null}
        </AppText>
      </View>
      {detail && (
        <View style={styles.line}>
          {detail.icon && showsIcons && <Icon name={detail.icon} size={11} color={colors.detail} />}
          <AppText color={colors.detail} {...SINGLE_LINE_PROPS} style={styles.detail}>
            {detail.text}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  cell: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  picked: { borderColor: colors.primary, backgroundColor: colors.primary },
  offered: { borderStyle: 'dashed', borderColor: colors.warning },
  invalid: { borderColor: colors.error, backgroundColor: getTint('error') },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  time: { flexShrink: 1, fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20 },
  meridiem: { fontSize: 11 },
  detail: {
    flexShrink: 1,
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 14,
    textAlign: 'center',
  },
}));
