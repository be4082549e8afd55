import { AppText } from '@Components/AppText';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GUTTER_WIDTH } from './timeGridMetrics';

const ROW_HEIGHT = 24;

/** `top` is the line's offset in points. */
type HourLineProps = { label: string; top: number };

export function HourLine({ label, top }: HourLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, { top: top - ROW_HEIGHT / 2 }]}>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: GUTTER_WIDTH, paddingRight: SPACING.sm, fontSize: 13, textAlign: 'right' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
