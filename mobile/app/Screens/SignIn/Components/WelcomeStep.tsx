import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { LarkHero } from '@Components/LarkHero';
import { LegalLinks } from '@Components/LegalLinks';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useServices } from '@Hooks/useServices';
import { useSession } from '@Hooks/useSession';
import { selectEditQueue } from '@Store/selectors';
import { getErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSignIn } from '../hooks/useSignIn';
import { useStyles } from '../styles';
import { EmailForm } from './EmailForm';
import { ProviderButton } from './ProviderButton';

type WelcomeStepProps = { initialEmail: string; onLinkSent: (email: string) => void };

export function WelcomeStep({ initialEmail, onLinkSent }: WelcomeStepProps): ReactElement {
  const styles = useStyles();
  const { providers } = useServices().identity;
  const { status } = useSession();
  const editCount = useAppSelector(selectEditQueue).length;
  const { activeMethod, error, sendLink, signInWithProvider } = useSignIn();

  async function submitEmail(email: string): Promise<void> {
    if (await sendLink(email)) onLinkSent(email);
  }

  return (
    <>
      <LarkHero
        pose="default"
        icons={['calendar-blank-outline', 'flag-outline', 'check']}
        title={SIGN_IN_TEXT.appName}
        text={SIGN_IN_TEXT.tagline}
      />
      {error ? (
        <Banner tone="error" text={getErrorText(error)} />
      ) : (
        status === 'expired' && <Banner tone="info" text={SIGN_IN_TEXT.sessionExpired(editCount)} />
      )}
      {status === 'accountDeleted' && <Banner tone="success" text={SIGN_IN_TEXT.accountDeleted} />}
      <EmailForm
        initialEmail={initialEmail}
        isSending={activeMethod === 'email'}
        onSubmit={submitEmail}
      />
      {providers.length > 0 && (
        <View style={styles.divider}>
          <View style={styles.dividerLine} />
          <AppText variant="caption" color="textMuted">
            {SIGN_IN_TEXT.or}
          </AppText>
          <View style={styles.dividerLine} />
        </View>
      )}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={activeMethod === provider}
          onPress={() => void signInWithProvider(provider)}
        />
      ))}
      <View>
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {SIGN_IN_TEXT.newAccountHint}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
}
