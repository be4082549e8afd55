import { PRO_TEXT } from '@Constants/Text/pro';
import {
  type DateFormatOptions,
  type Entitlement,
  formatDateWithYear,
  GRANTED_PRODUCT_ID,
  toLocalDate,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';

type SubscriptionStatus = {
  isPro: boolean;
  isStoreManaged: boolean;
  /** When Pro ends or ended; null when there is no such date. */
  expiryText: string | null;
};

function formatExpiry(
  { active, inTrial, expiresAt }: Entitlement,
  options: DateFormatOptions,
): string | null {
  if (!expiresAt) return null;
  // `expiresAt` is exclusive, so an expiry at midnight belongs to the day before.
  const date = toLocalDate(Date.parse(expiresAt) - 1, options.timeZone);
  const dateText = formatDateWithYear(date, options);
  if (!active) return PRO_TEXT.endedOn(dateText);
  return inTrial ? PRO_TEXT.trialUntil(dateText) : PRO_TEXT.activeUntil(dateText);
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const user = useUser();
  const entitlement = useRecordTable('entitlement').get(user.id);
  return {
    isPro: user.tier === 'pro',
    isStoreManaged: entitlement !== undefined && entitlement.productId !== GRANTED_PRODUCT_ID,
    expiryText: entitlement ? formatExpiry(entitlement, user) : null,
  };
}
