import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { type ColorToken, COMPACT_FONT_SCALE } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type StatusLineProps = { icon: IconName; text: string; color?: ColorToken };

export function StatusLine({ icon, text, color = 'textMuted' }: StatusLineProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
