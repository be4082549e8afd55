import { Card } from '@Components/Card';
import { SwitchRow } from '@Components/SwitchRow';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';

export function PhoneSection({ environment }: DevProps): ReactElement {
  const { permission } = environment.services.push;
  const isOffline = useObservable(environment.isOffline);
  const pushPermission = useObservable(permission);
  const { launcher } = environment;
  const isAppClosed = useObservable(launcher.isAppClosed);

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
      <SwitchRow
        icon="cellphone-off"
        title="App closed"
        subtitle="Shows the phone’s home screen."
        value={isAppClosed}
        onChange={(isClosed) =>
          isClosed ? launcher.isAppClosed.setValue(true) : launcher.launchApp()
        }
      />
    </Card>
  );
}
