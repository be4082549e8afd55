import { Banner } from '@Components/Banner';
import { PRO_TEXT } from '@Constants/Text/pro';
import { getApiErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';

import type { CheckoutOutcome } from '../hooks/useCheckout';

export function OutcomeBanner({ outcome }: { outcome: CheckoutOutcome }): ReactElement | null {
  switch (outcome) {
    case 'active':
      return null;
    case 'invalid_receipt':
    case 'receipt_in_use':
      return <Banner tone="error" text={getApiErrorText({ code: outcome, message: '' })} />;
    case 'failed':
      return <Banner tone="error" text={PRO_TEXT.outcomes.failed} />;
    case 'pending':
    case 'unverified':
      return <Banner tone="warning" icon="timer-sand" text={PRO_TEXT.outcomes[outcome]} />;
    case 'cancelled':
    case 'expired':
    case 'notFound':
      return <Banner tone="info" text={PRO_TEXT.outcomes[outcome]} />;
  }
}
