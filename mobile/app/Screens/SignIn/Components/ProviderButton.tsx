import { Button } from '@Components/Button';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import { useServices } from '@Hooks/useServices';
import { useTheme } from '@Hooks/useTheme';
import type { IdentityProviderName } from '@Types/services';
import type { ReactElement } from 'react';

import { GoogleButton } from './GoogleButton';

type ProviderButtonProps = {
  provider: IdentityProviderName;
  isLoading: boolean;
  onPress: () => void;
};

/** Apple and Google each prescribe the look of their button, and neither has a loading state. */
export function ProviderButton({
  provider,
  isLoading,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { AppleButton } = useServices().identity;
  const { isDark } = useTheme();
  if (isLoading) {
    return <Button loading variant="secondary" label={SIGN_IN_TEXT.redeeming} onPress={onPress} />;
  }
  const BrandButton = provider === 'apple' ? AppleButton : GoogleButton;
  return <BrandButton isDark={isDark} onPress={onPress} />;
}
