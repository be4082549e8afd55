import { SIZES, SPACING } from '@Constants/Theme';
import { useNoticeOffset } from '@Hooks/useNoticeOffset';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Raises notices above the selected slots and `children`, whose height varies with their status lines. */
export function FooterFrame({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useNoticeOffset(height + SIZES.touchTarget + 2 * SPACING.sm);
  return (
    <View style={styles.frame} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

// The padding keeps Send clear of the badge on the tab bar's raised button.
const styles = StyleSheet.create({ frame: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
