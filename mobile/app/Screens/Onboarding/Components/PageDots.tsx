import { ONBOARDING_TEXT } from '@Constants/Text/onboarding';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

type PageDotsProps = { pageIndex: number; pageCount: number };

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={ONBOARDING_TEXT.step(pageIndex + 1, pageCount)}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}
