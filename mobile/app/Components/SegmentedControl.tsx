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

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const maxFontScale = useFittingFontScale();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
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
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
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
