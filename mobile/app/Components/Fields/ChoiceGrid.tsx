import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type ChoiceGridProps = {
  /** The accessible name of the radio group. */
  label: string;
  /** Values that do not fill a last row of `columnCount` cells are omitted. */
  values: readonly number[];
  columnCount: number;
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
};

export function ChoiceGrid({
  label,
  values,
  columnCount,
  selectedValue,
  formatValue,
  onSelect,
}: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  const rows = Array.from({ length: Math.floor(values.length / columnCount) }, (_, rowIndex) =>
    values.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  function renderCell(value: number): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(value)}
        style={styles.target}
      >
        <View style={[styles.cell, isSelected && styles.selectedCell]}>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'onPrimary' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatValue(value)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { margin: -3 },
  row: { flexDirection: 'row' },
  target: { flex: 1, height: SIZES.touchTarget + SPACING.xxs, padding: 3 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
