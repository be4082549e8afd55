import { PlainScreen } from '@Components/PlainScreen';
import { useBackHandler } from '@Hooks/useBackHandler';
import type { ScreenProps } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { LinkSentStep } from './Components/LinkSentStep';
import { RedeemStep } from './Components/RedeemStep';
import { WelcomeStep } from './Components/WelcomeStep';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const code = route.params?.code;
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  useBackHandler(Boolean(code) || isLinkSent, showWelcome);

  function showWelcome(): void {
    setIsLinkSent(false);
    navigation.setParams({ code: undefined });
  }

  function showLinkSent(recipient: string): void {
    setEmail(recipient);
    setIsLinkSent(true);
  }

  function renderStep(): ReactElement {
    if (code) return <RedeemStep key={code} code={code} onRestart={showWelcome} />;
    if (isLinkSent) return <LinkSentStep email={email} onRestart={showWelcome} />;
    return <WelcomeStep initialEmail={email} onLinkSent={showLinkSent} />;
  }

  return <PlainScreen>{renderStep()}</PlainScreen>;
}
