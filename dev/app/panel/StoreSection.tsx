import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { ListRow } from '@Components/ListRow';
import { SegmentedControl } from '@Components/SegmentedControl';
import { type ReactElement, useMemo } from 'react';

import { encodeReceipt, getCurrentPeriod } from '../../sandboxStore';
import type { DevProps } from '../devEnvironment';
import { createFakeStore, readSubscription } from '../fakes/fakeStore';
import { useObservable } from '../state/observable';

const MODE_OPTIONS = [
  { value: 'online', label: 'Sandbox' },
  { value: 'unreachable', label: 'Store down' },
  { value: 'absent', label: 'No store' },
] as const;

export function StoreSection({ environment }: DevProps): ReactElement {
  const { storage } = environment.services;
  const store = useMemo(() => createFakeStore(storage), [storage]);
  const mode = useObservable(store.mode);
  const receipt = useObservable(store.receipt);
  const pendingReceipt = useObservable(store.pendingReceipt);
  const subscription = receipt === null ? null : readSubscription(receipt);

  function replaceReceipt(nextReceipt: string | null): void {
    store.receipt.setValue(nextReceipt);
    store.pendingReceipt.setValue(null);
  }

  return (
    <Card>
      <SegmentedControl
        label="Store behaviour"
        options={MODE_OPTIONS}
        value={mode}
        onChange={store.mode.setValue}
      />
      <ListRow
        icon="storefront-outline"
        title={subscription?.productId ?? 'Never subscribed'}
        subtitle={
          subscription
            ? `Lapses on ${getCurrentPeriod(subscription, Infinity).expiresAt.slice(0, 10)}.`
            : 'The annual offer has a free trial.'
        }
      />
      <ChipRow>
        {pendingReceipt !== null && (
          <Chip label="Approve pending purchase" onPress={() => replaceReceipt(pendingReceipt)} />
        )}
        {subscription && (
          <>
            <Chip
              label="Add a renewal"
              onPress={() =>
                replaceReceipt(
                  encodeReceipt({ ...subscription, renewalCount: subscription.renewalCount + 1 }),
                )
              }
            />
            <Chip label="Reset store account" onPress={() => replaceReceipt(null)} />
          </>
        )}
      </ChipRow>
    </Card>
  );
}
