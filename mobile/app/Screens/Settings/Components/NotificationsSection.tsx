import { WeekdayPicker } from '@Components/Fields/WeekdayPicker';
import { ListRow } from '@Components/ListRow';
import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatPlanNotification } from '@Features/Settings/formatPlanNotification';
import { usePushPermission } from '@Features/Settings/usePushPermission';
import { useServices } from '@Hooks/useServices';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { styles } from '../styles';
import { SettingsSection } from './SettingsSection';

export function NotificationsSection(): ReactElement {
  const user = useUser();
  const today = useToday();
  const updateUser = useUpdateUser();
  const { device } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const canRequest = permission === 'undetermined';

  return (
    <SettingsSection title={SETTINGS_TEXT.notificationsSection}>
      <ListRow
        icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
        iconColor="accentPink"
        title={canRequest ? NOTIFICATIONS_TEXT.enable : SETTINGS_TEXT.permission}
        subtitle={permission === 'denied' ? SETTINGS_TEXT.permissionDeniedHint : undefined}
        value={permission && !canRequest ? SETTINGS_TEXT.permissionValues[permission] : undefined}
        onPress={canRequest ? requestPermission : () => void device.openSettings()}
      />
      <View style={styles.controlGroup}>
        <ListRow
          icon="calendar-check-outline"
          iconColor="accentPink"
          title={SETTINGS_TEXT.planNotification}
          subtitle={formatPlanNotification(user, today)}
        />
        <WeekdayPicker
          label={SETTINGS_TEXT.planNotification}
          value={user.planNotificationDays}
          onChange={(weekdays) => updateUser({ planNotificationDays: weekdays })}
        />
      </View>
    </SettingsSection>
  );
}
