import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { SPACING } from '@Constants/Theme';
import { addDays, formatDate, toLocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { purchaseRequest } from '../fakes/fakeBilling';
import { useObservable } from '../state/observable';
import { SystemSheet } from './SystemSheet';

/** Stands in for the app store's payment sheet, with a button for each outcome. */
export function StoreSheet({ environment }: DevProps): ReactElement | null {
  const request = useObservable(purchaseRequest);
  const now = useNow();
  if (!request) return null;
  const { offer, closeSheet } = request;
  const { device } = environment.services;
  const chargeDate = addDays(toLocalDate(now, device.getTimeZone()), offer.trialDays ?? 0);

  return (
    <SystemSheet
      title="Sandbox store"
      note="Stand-in for the app store. Nothing is charged."
      onCancel={() => closeSheet('cancelled')}
    >
      <ItemCard
        color="primaryText"
        icon="storefront-outline"
        title="Daylark Pro"
        subtitle={`${offer.priceText} a ${offer.period}`}
        caption={`First payment on ${formatDate(chargeDate)}`}
      />
      <Button label="Confirm purchase" onPress={() => closeSheet('purchased')} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="small"
          label="Leave pending"
          onPress={() => closeSheet('pending')}
          style={styles.button}
        />
        <Button
          variant="danger"
          size="small"
          label="Decline card"
          onPress={() => closeSheet('failed')}
          style={styles.button}
        />
      </View>
    </SystemSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -SPACING.sm },
  button: { flex: 1 },
});
