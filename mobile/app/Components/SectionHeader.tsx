import { SPACING } from '@Constants/Theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type SectionHeaderProps = {
  title: string;
  /** A string is rendered as muted text. */
  right?: ReactNode;
};

export function SectionHeader({ title, right }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {typeof right === 'string' ? (
        <AppText variant="label" color="textMuted">
          {right}
        </AppText>
      ) : (
        right
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  title: { flex: 1 },
});
