import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { openFreshAccount, openSampleAccount } from './testAccounts';
import { useDevAction } from './useDevAction';

export function AccountSection({ environment }: DevProps): ReactElement {
  const sampleAction = useDevAction();
  const freshAction = useDevAction();
  const errorText = sampleAction.errorText ?? freshAction.errorText;

  return (
    <>
      <Button
        label="Try the sample account"
        icon="play"
        loading={sampleAction.isRunning}
        onPress={() => sampleAction.runAction(() => openSampleAccount(environment))}
      />
      <Button
        label="Start a fresh account"
        icon="account-plus-outline"
        variant="secondary"
        loading={freshAction.isRunning}
        onPress={() => freshAction.runAction(() => openFreshAccount(environment))}
      />
      <AppText variant="caption" color="textMuted">
        The sample has a full week and a plan to approve. To see onboarding, sign in with any new
        e-mail address.
      </AppText>
      {errorText !== null && <Banner tone="error" text={errorText} />}
    </>
  );
}
