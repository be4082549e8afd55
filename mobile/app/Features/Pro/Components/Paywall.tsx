import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { LegalLinks } from '@Components/LegalLinks';
import { Screen } from '@Components/Screen';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { PRO_TEXT } from '@Constants/Text/pro';
import type { LimitName } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { useCheckout } from '../hooks/useCheckout';
import { useStoreOffers } from '../hooks/useStoreOffers';
import { styles } from '../styles';
import { CheckoutFooter } from './CheckoutFooter';
import { OfferPicker } from './OfferPicker';
import { PaywallHero } from './PaywallHero';
import { ProSuccess } from './ProSuccess';
import { TierComparison } from './TierComparison';

type PaywallProps = { limitName?: LimitName; onClose: () => void };

export function Paywall({ limitName, onClose }: PaywallProps): ReactElement {
  const { tier } = useUser();
  const storeOffers = useStoreOffers();
  const checkout = useCheckout();
  const { selectedOffer, status } = storeOffers;
  const screenProps = {
    title: PRO_TEXT.title,
    left: <IconButton icon="close" label={CONTROLS_TEXT.close} onPress={onClose} />,
  };

  if (tier === 'pro') {
    return (
      <Screen {...screenProps} footer={<Button label={PRO_TEXT.continue} onPress={onClose} />}>
        <ProSuccess />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={<CheckoutFooter storeOffers={storeOffers} checkout={checkout} onClose={onClose} />}
    >
      <PaywallHero {...PRO_TEXT.headlines[limitName ?? 'default']} />
      {(selectedOffer ?? status === 'loading') && (
        <OfferPicker {...storeOffers} disabled={checkout.runningAction !== null} />
      )}
      <TierComparison reachedLimitName={limitName} />
      <AppText variant="caption" color="textMuted" style={styles.centeredText}>
        {PRO_TEXT.dataPromise}
      </AppText>
      <LegalLinks />
    </Screen>
  );
}
