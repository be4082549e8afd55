import { Card } from '@Components/Card';
import { SwitchRow } from '@Components/SwitchRow';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';

export function PhoneSection({ environment }: DevProps): ReactElement {
  const { permission } = environment.services.push;
  const isOffline = useObservable(environment.isOffline);
  const pushPermission = useObservable(permission);

  return (
    <Card>
      <SwitchRow
        icon="airplane"
        title="Offline"
        subtitle="Edits wait until you reconnect."
        value={isOffline}
        onChange={environment.isOffline.setValue}
      />
      <SwitchRow
        icon="bell-outline"
        title="Notification permission"
        value={pushPermission === 'granted'}
        onChange={(isGranted) => permission.setValue(isGranted ? 'granted' : 'denied')}
      />
    </Card>
  );
}
