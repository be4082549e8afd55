import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ERROR_TEXT } from '@Constants/Text/errors';
import { PRO_TEXT } from '@Constants/Text/pro';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Checkout } from '../hooks/useCheckout';
import type { StoreOffers } from '../hooks/useStoreOffers';
import { styles } from '../styles';
import { OutcomeBanner } from './OutcomeBanner';

type CheckoutFooterProps = { storeOffers: StoreOffers; checkout: Checkout; onClose: () => void };

export function CheckoutFooter({
  storeOffers,
  checkout,
  onClose,
}: CheckoutFooterProps): ReactElement {
  const { status, selectedOffer, reloadOffers } = storeOffers;
  const { outcome, runningAction, purchaseOffer, restorePurchase } = checkout;
  const isOnline = useIsOnline();
  const closeButton = (
    <Button variant="secondary" label={PRO_TEXT.continueFree} onPress={onClose} />
  );

  if (outcome === 'unverified') {
    return (
      <>
        <OutcomeBanner outcome={outcome} />
        <Button
          label={PRO_TEXT.checkAgain}
          loading={runningAction !== null}
          onPress={restorePurchase}
        />
      </>
    );
  }
  if (outcome === 'pending') {
    return (
      <>
        <OutcomeBanner outcome={outcome} />
        {closeButton}
      </>
    );
  }
  if (status === 'loading')
    return <Button loading label={PRO_TEXT.loadingOffers} onPress={reloadOffers} />;
  if (status === 'failed') {
    return (
      <>
        <Banner tone="error" text={PRO_TEXT.offersFailed} />
        <Button label={ERROR_TEXT.tryAgain} onPress={reloadOffers} />
      </>
    );
  }
  if (!selectedOffer) {
    return (
      <>
        <Banner tone="info" text={PRO_TEXT.unavailable} />
        {closeButton}
      </>
    );
  }
  if (!isOnline && !runningAction) {
    return (
      <>
        <Banner tone="warning" icon="cloud-off-outline" text={PRO_TEXT.offline} />
        {closeButton}
      </>
    );
  }

  return (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        label={PRO_TEXT.purchase(selectedOffer)}
        loading={runningAction === 'purchase'}
        disabled={runningAction !== null}
        onPress={() => purchaseOffer(selectedOffer)}
      />
      <View>
        <AppText variant="caption" color="textMuted" style={styles.centeredText}>
          {PRO_TEXT.terms(selectedOffer)}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={PRO_TEXT.restore}
          loading={runningAction === 'restore'}
          disabled={runningAction !== null}
          onPress={restorePurchase}
        />
      </View>
    </>
  );
}
