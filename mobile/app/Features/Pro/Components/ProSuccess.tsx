import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { SuccessView } from '@Components/SuccessView';
import { PRO_TEXT } from '@Constants/Text/pro';
import type { ReactElement } from 'react';

import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';

export function ProSuccess(): ReactElement {
  const { expiryText, isStoreManaged } = useSubscriptionStatus();
  return (
    <SuccessView title={PRO_TEXT.successTitle} text={PRO_TEXT.successText}>
      {expiryText ? (
        <Card color="primaryText">
          <ListRow
            icon="calendar-check-outline"
            iconColor="primaryText"
            title={expiryText}
            subtitle={isStoreManaged ? PRO_TEXT.manageHint : undefined}
          />
        </Card>
      ) : null}
    </SuccessView>
  );
}
