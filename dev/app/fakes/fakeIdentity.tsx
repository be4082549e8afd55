import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { SIZES } from '@Constants/Theme';
import type { BrandButtonProps, Identity, IdentityCredential } from '@Types/services';
import type { AxiosInstance } from 'axios';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

const APPLE_LABEL = 'Continue with Apple';

function FakeAppleButton({ isDark, onPress }: BrandButtonProps): ReactElement {
  const [color, backgroundColor] = isDark ? ['#000000', '#FFFFFF'] : ['#FFFFFF', '#000000'];
  return (
    <Touchable
      aria-label={APPLE_LABEL}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name="apple" size={20} color={color} />
      <Text style={[styles.label, { color }]}>{APPLE_LABEL}</Text>
    </Touchable>
  );
}

/** Gets tokens from the dev server's issuer, so the server's real verification runs. */
export function createFakeIdentity(api: AxiosInstance): Identity {
  return {
    AppleButton: FakeAppleButton,
    providers: ['apple', 'google'],
    async requestCredential(provider, nonce) {
      const claims = { provider, nonce, email: `${provider}.user@example.com` };
      return (await api.post<IdentityCredential>('/dev/identity-tokens', claims)).data;
    },
  };
}

const styles = StyleSheet.create({
  button: {
    height: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: SIZES.button / 2,
  },
  label: { fontSize: 17, fontWeight: '500' },
});
