import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SPACING } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Lark } from './Lark';

export function LoadingState({ text = CONTROLS_TEXT.loading }: { text?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Lark size={88} />
      <ActivityIndicator aria-label={text} color={colors.primaryText} />
      <AppText aria-hidden variant="label" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { textAlign: 'center' },
});
