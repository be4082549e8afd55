import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { RADIUS, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { clampValue } from '@Utils/clampValue';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  /** Clamped to the range 0 to 1. */
  value: number;
  color?: ThemeColor;
  /** The accessible name. */
  label?: string;
};

export function ProgressBar({
  value,
  color = 'primaryText',
  label = CONTROLS_TEXT.progress,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const percent = Math.round(clampValue(value, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: getAccent(color) }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: addAlpha(colors.text, 0.15) },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
