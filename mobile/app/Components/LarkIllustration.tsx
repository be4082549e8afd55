import { RADIUS, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { addAlpha } from '@Utils/color';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Lark, type LarkPose } from './Lark';

type LarkIllustrationProps = { pose: LarkPose; size: number; color?: ThemeColor };

/** Lark on two concentric translucent circles; `size` is the outer diameter. */
export function LarkIllustration({
  pose,
  size,
  color = 'primaryText',
}: LarkIllustrationProps): ReactElement {
  const backgroundColor = addAlpha(useTheme().getAccent(color), 0.08);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <View style={[styles.circle, styles.innerCircle, { backgroundColor }]}>
        <Lark pose={pose} size={size * 0.66} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  innerCircle: { width: '80%', height: '80%' },
});
