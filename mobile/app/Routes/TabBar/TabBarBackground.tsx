import { TAB_BAR } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

type TabBarBackgroundProps = { width: number; height: number };

const CORNER_RADIUS = 20;
const NOTCH_WIDTH = 96;

/** A relative path: a shoulder, an arc concentric with the Lark button, and a second shoulder. */
const NOTCH_PATH = 'c9 0 14 6 14 14a34 34 0 0 0 68 0c0-8 5-14 14-14';

export function TabBarBackground({ width, height }: TabBarBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const totalHeight = height + TAB_BAR.overhang;
  const notchLeft = width / 2 - NOTCH_WIDTH / 2;
  const path = [
    `M0 ${height}V${CORNER_RADIUS}Q0 0 ${CORNER_RADIUS} 0`,
    `H${notchLeft}${NOTCH_PATH}`,
    `H${width - CORNER_RADIUS}Q${width} 0 ${width} ${CORNER_RADIUS}V${height}Z`,
  ].join('');

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={totalHeight}>
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={TAB_BAR.overhang / totalHeight} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        {/* Scrolled content fades out above the bar, so none shows in the notch or the corners. */}
        <Rect width={width} height={totalHeight} fill="url(#tabBarFade)" />
        <Path d={path} fill={colors.tabBar} transform={`translate(0 ${TAB_BAR.overhang})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
