import { FONTS } from '@Constants/Theme';
import { formatDuration } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

const NUMBER_WITH_UNIT = /(\d+)(\D+)/g;
const ANIMATION_CONFIG = { duration: 350 };
const TEXT_PROPS = { allowFontScaling: false };

type RollingDurationProps = { durationMin: number; fontSize: number };

export function RollingDuration({ durationMin, fontSize }: RollingDurationProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = [styles.text, { color: colors.text, fontSize }];
  const parts = [...formatDuration(durationMin).matchAll(NUMBER_WITH_UNIT)];

  return (
    // The library memoizes a digit on its value alone, so a new style needs a new key.
    <View key={`${colors.text} ${fontSize}`} style={styles.row}>
      {parts.map(([, digits, unit]) => (
        <Fragment key={unit?.trim()}>
          <AnimatedRollingNumber
            value={Number(digits)}
            formattedText={digits}
            textStyle={textStyle}
            numberTextProps={TEXT_PROPS}
            spinningAnimationConfig={ANIMATION_CONFIG}
          />
          <Text {...TEXT_PROPS} style={textStyle}>
            {unit}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { fontFamily: FONTS.semiBold, letterSpacing: -0.4 },
});
