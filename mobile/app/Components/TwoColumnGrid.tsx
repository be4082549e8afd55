import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CELL_PADDING = 5;

/** In points at a font scale of 1. Below it, a name no longer fits in half the screen's width. */
const MIN_TWO_COLUMN_WIDTH = 280;

export function TwoColumnGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useIsNarrowScreen(MIN_TWO_COLUMN_WIDTH) ? '100%' : '50%';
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
