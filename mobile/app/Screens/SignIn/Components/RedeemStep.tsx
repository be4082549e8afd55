import { Button } from '@Components/Button';
import { LarkHero } from '@Components/LarkHero';
import { LoadingState } from '@Components/LoadingState';
import { ERROR_TEXT } from '@Constants/Text/errors';
import { SIGN_IN_TEXT } from '@Constants/Text/signIn';
import type { ErrorCode } from '@daylark/core';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { getApiError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useSignIn } from '../hooks/useSignIn';

type RedeemStepProps = { code: string; onRestart: () => void };

const FINAL_ERROR_CODES: readonly ErrorCode[] = [
  'invalid_code',
  'invalid_verifier',
  'invalid_input',
];

/** Needs no confirmation, because `code` works only on the installation that requested it. */
export function RedeemStep({ code, onRestart }: RedeemStepProps): ReactElement {
  const { error, redeemCode } = useSignIn();
  const errorText = error ? getErrorText(error) : undefined;
  const redeemOnMount = useEffectEvent(() => void redeemCode(code));
  useEffect(() => redeemOnMount(), []);
  useAnnouncement(errorText);

  if (!errorText) return <LoadingState text={SIGN_IN_TEXT.redeeming} />;
  const canRetry = !FINAL_ERROR_CODES.some((errorCode) => errorCode === getApiError(error)?.code);
  return (
    <>
      <LarkHero
        pose="sleeping"
        icons={['email-open-outline', 'link-variant', 'key-outline']}
        title={SIGN_IN_TEXT.redeemFailedTitle}
        text={errorText}
      />
      {canRetry && <Button label={ERROR_TEXT.tryAgain} onPress={() => void redeemCode(code)} />}
      <Button
        variant={canRetry ? 'text' : 'primary'}
        label={SIGN_IN_TEXT.requestNewLink}
        onPress={onRestart}
      />
    </>
  );
}
