import { useAppSelector } from '@Hooks/useAppSelector';
import { useClient } from '@Hooks/useClient';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useServices } from '@Hooks/useServices';
import { selectFailedEdits, selectIsPro } from '@Store/selectors';
import { verifyPurchase } from '@Store/verifyPurchase';
import { useEffect } from 'react';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Sends the store's purchase to the server at launch, on reconnection and when the store reports a
 * change, so an interrupted verification, a late approval or a renewal needs no Restore.
 */
export function PurchaseSync(): null {
  const { billing } = useServices();
  const client = useClient();
  const isOnline = useIsOnline();
  const userId = useAppSelector((state) => state.auth.session?.userId);
  const isPro = useAppSelector(selectIsPro);

  useEffect(() => {
    if (!userId || !isOnline) return undefined;
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendPurchase(): Promise<boolean> {
      const purchase = await billing.entitlement();
      // Another user's purchase on this device moves only through an explicit Restore.
      if (isStopped || !purchase || purchase.userId !== userId) return true;
      return (await verifyPurchase(client, purchase)) !== 'unverified';
    }

    async function sendWithRetries(delayMs = FIRST_RETRY_DELAY_MS): Promise<void> {
      const isProcessed = await sendPurchase().catch(() => false);
      if (isProcessed || isStopped) return;
      clearTimeout(retryTimer);
      const nextDelayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void sendWithRetries(nextDelayMs), delayMs);
    }

    void sendWithRetries();
    const unsubscribe = billing.subscribe(() => void sendWithRetries());
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [billing, client, isOnline, userId]);

  useEffect(() => {
    if (!isPro) return;
    for (const { key, error } of selectFailedEdits(client.store.getState())) {
      if (error.code === 'pro_required') client.retryEdit(key);
    }
  }, [client, isPro]);

  return null;
}
