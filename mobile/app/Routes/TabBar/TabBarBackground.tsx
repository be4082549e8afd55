import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

type TabBarBackgroundProps = { width: number; height: number };

const CORNER_RADIUS = 20;
const NOTCH_WIDTH = 112;

/** A relative path: a shoulder, an arc concentric with the Lark button, and a second shoulder. */
const NOTCH_PATH = 'c10 0 14.6 4 17.4 12.4a40 40 0 0 0 77.2 0c2.8-8.4 7.4-12.4 17.4-12.4';

export function TabBarBackground({ width, height }: TabBarBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const notchLeft = width / 2 - NOTCH_WIDTH / 2;
  const path = [
    `M0 ${height}V${CORNER_RADIUS}Q0 0 ${CORNER_RADIUS} 0`,
    `H${notchLeft}${NOTCH_PATH}`,
    `H${width - CORNER_RADIUS}Q${width} 0 ${width} ${CORNER_RADIUS}V${height}Z`,
  ].join('');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {/* Hides scrolled content that would show through the notch. */}
        <Rect x={notchLeft} width={NOTCH_WIDTH} height={height} fill={colors.background} />
        <Path d={path} fill={colors.tabBar} />
      </Svg>
    </View>
  );
}
