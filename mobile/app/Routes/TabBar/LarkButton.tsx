import { Icon } from '@Components/Icon';
import { Lark } from '@Components/Lark';
import { TABS_TEXT } from '@Constants/Text/tabs';
import { RADIUS, TAB_BAR } from '@Constants/Theme';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

export function LarkButton(props: Omit<PressableProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={TABS_TEXT.larkButton}
      {...props}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Lark size={44} />
      <View style={styles.badge}>
        <Icon name="microphone" size={12} color="primary" />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TAB_BAR.buttonSize,
    height: TAB_BAR.buttonSize,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 10px 0 ${addAlpha(colors.primary, 0.65)}`,
  },
  pressed: { transform: [{ scale: 0.93 }] },
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
