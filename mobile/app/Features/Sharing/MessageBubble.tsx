import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MessageBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText testID="message-text" color="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet - SPACING.xs,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  text: { fontSize: 16 },
}));
