import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { LarkHero } from '@Components/LarkHero';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import type { ReactElement } from 'react';

import { useSignIn } from '../hooks/useSignIn';

type RedeemStepProps = { code: string; onRestart: () => void };

/** Only a tap redeems `code`, so a mail scanner that opens the link cannot use it up. */
export function RedeemStep({ code, onRestart }: RedeemStepProps): ReactElement {
  const { activeMethod, errorText, redeemCode } = useSignIn();

  return (
    <>
      <LarkHero
        pose={errorText ? 'sleeping' : 'celebrating'}
        icons={['email-open-outline', 'link-variant', 'key-outline']}
        title={SIGN_IN_TEXT.redeemTitle}
        text={SIGN_IN_TEXT.redeemText}
      />
      {errorText ? <Banner tone="error" text={errorText} /> : null}
      <Button
        label={SIGN_IN_TEXT.redeem}
        loading={activeMethod !== null}
        onPress={() => void redeemCode(code)}
      />
      <Button variant="text" label={SIGN_IN_TEXT.requestNewLink} onPress={onRestart} />
    </>
  );
}
