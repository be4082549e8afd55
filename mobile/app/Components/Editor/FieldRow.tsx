import { SPACING } from '@Constants/Theme';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

type FieldRowProps = { minFieldWidth?: number; children: ReactNode };

/** Fits a date between a field's icon and its Clear button. */
export const CLEARABLE_FIELD_WIDTH = 164;

/** Fields side by side, which stack on a narrow screen or with large system text. */
export function FieldRow({ minFieldWidth = 136, children }: FieldRowProps): ReactElement {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.field, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
