import { SIZES } from '@Constants/Theme';
import type { BrandButtonProps } from '@Types/services';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

export function AppleButton({ isDark, onPress }: BrandButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={SIZES.button / 2}
      style={{ height: SIZES.button }}
      onPress={onPress}
    />
  );
}
