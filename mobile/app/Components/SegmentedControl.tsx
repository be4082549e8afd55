import { FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { useControlColor } from '@Hooks/useControlColor';
import { useFittingFontScale } from '@Hooks/useFittingFontScale';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

type SegmentProps<Value> = {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

function Segment<Value>({ value, label, isSelected, onSelect }: SegmentProps<Value>): ReactElement {
  const styles = useStyles();
  const maxFontScale = useFittingFontScale();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      style={styles.target}
    >
      <View style={[styles.segment, isSelected && styles.selectedSegment]}>
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  target: { minWidth: SIZES.touchTarget, flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  segment: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: SIZES.chip / 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { fontFamily: FONTS.semiBold, textAlign: 'center' },
}));
