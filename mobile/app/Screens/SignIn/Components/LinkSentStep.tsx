import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { LarkHero } from '@Components/LarkHero';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { getErrorText } from '@Utils/getErrorText';
import { type ReactElement, useState } from 'react';

import { useSignIn } from '../hooks/useSignIn';
import { CodeForm } from './CodeForm';

type LinkSentStepProps = { email: string; onRestart: () => void };

export function LinkSentStep({ email, onRestart }: LinkSentStepProps): ReactElement {
  const { activeMethod, error, sendLink } = useSignIn();
  const [isResent, setIsResent] = useState(false);
  const [resendCount, setResendCount] = useState(0);
  useAnnouncement(isResent ? SIGN_IN_TEXT.linkResent : undefined);

  async function resendLink(): Promise<void> {
    setIsResent(false);
    if (!(await sendLink(email))) return;
    setIsResent(true);
    setResendCount(resendCount + 1);
  }

  return (
    <>
      <LarkHero
        pose="default"
        icons={['email-outline', 'link-variant', 'send-outline']}
        title={SIGN_IN_TEXT.linkSentTitle}
        text={SIGN_IN_TEXT.linkSentText(email)}
      />
      {error ? <Banner tone="error" text={getErrorText(error)} /> : null}
      {isResent && <Banner tone="success" text={SIGN_IN_TEXT.linkResent} />}
      <CodeForm key={resendCount} email={email} />
      <Button
        variant="secondary"
        icon="refresh"
        label={SIGN_IN_TEXT.resendLink}
        loading={activeMethod !== null}
        onPress={() => void resendLink()}
      />
      <Button variant="text" label={SIGN_IN_TEXT.changeEmail} onPress={onRestart} />
    </>
  );
}
