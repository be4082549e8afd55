import { SPACING } from '@Constants/Theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

type ChipRowProps = {
  /** Scrolls on one line that extends over the screen margins, instead of wrapping. */
  scroll?: boolean;
  children: ReactNode;
};

export function ChipRow({ scroll = false, children }: ChipRowProps): ReactElement {
  if (!scroll) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
