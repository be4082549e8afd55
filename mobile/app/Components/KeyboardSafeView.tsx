import { SPACING } from '@Constants/Theme';
import { useBottomInset } from '@Hooks/useBottomInset';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/**
 * Shrinks by the keyboard's height, on Android too because an edge-to-edge window is not resized.
 * The content's `useBottomInset` padding stays behind the keyboard.
 */
export function KeyboardSafeView({
  isTab,
  ...viewProps
}: ViewProps & { isTab?: boolean }): ReactElement {
  const bottomInset = useBottomInset(isTab);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.md - bottomInset}
      {...viewProps}
    />
  );
}
