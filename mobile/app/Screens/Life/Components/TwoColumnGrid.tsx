import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const CELL_PADDING = 5;

/** Above this system font scale, a name no longer fits in half the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export function TwoColumnGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { width }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
