import { SPACING } from '@Constants/Theme';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from './AppText';
import { LarkIllustration } from './LarkIllustration';

type SuccessViewProps = { title: string; text: string; children?: ReactNode };

export function SuccessView({ title, text, children }: SuccessViewProps): ReactElement {
  const scale = useSharedValue(0.6);
  const illustrationStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <View style={styles.container}>
      <Animated.View style={illustrationStyle}>
        <LarkIllustration pose="celebrating" size={200} color="success" />
      </Animated.View>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {text}
      </AppText>
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  text: { maxWidth: 320, textAlign: 'center' },
  details: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
