import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import { useServices } from '@Hooks/useServices';
import type { ReactElement } from 'react';

import { usePushPermission } from './usePushPermission';

export function NotificationPermission(): ReactElement | null {
  const { device } = useServices();
  const { permission, requestPermission } = usePushPermission();

  switch (permission) {
    case null:
      return null;
    case 'granted':
      return <Banner tone="success" text={NOTIFICATIONS_TEXT.enabled} />;
    case 'undetermined':
      return (
        <Button
          variant="secondary"
          icon="bell-outline"
          label={NOTIFICATIONS_TEXT.enable}
          onPress={requestPermission}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="info"
          icon="bell-off-outline"
          text={NOTIFICATIONS_TEXT.denied}
          actionLabel={NOTIFICATIONS_TEXT.openSettings}
          onAction={() => void device.openSettings()}
        />
      );
  }
}
