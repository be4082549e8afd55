import { recordPress, shieldRecentPress } from '@Utils/tapShield';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the app's pressed and disabled states. `role` defaults to `button`. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const identity = useRef(null);
  useLayoutEffect(() => () => shieldRecentPress(identity), []);

  function handlePress(event: GestureResponderEvent): void {
    // A press by keyboard or screen reader has no coordinates.
    const { nativeEvent }: Partial<GestureResponderEvent> = { ...event };
    if (nativeEvent?.pageX) recordPress(identity, { x: nativeEvent.pageX, y: nativeEvent.pageY });
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={onPress && handlePress}
      style={({ pressed }) => [
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
