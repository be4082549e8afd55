import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SyncBanner } from '@Components/Sync/SyncBanner';
import { ClockFields } from '@Components/UserSettings/ClockFields';
import { NotificationPermission } from '@Components/UserSettings/NotificationPermission';
import { TimeSettingField } from '@Components/UserSettings/TimeSettingField';
import { WorkHoursFields } from '@Components/UserSettings/WorkHoursFields';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useSignOut } from '@Hooks/useSignOut';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

import { styles } from './styles';

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const submitEdit = useSubmitEdit();
  const signOut = useSignOut();
  const fieldProps: UserSettingsProps = {
    settings: user,
    onChange: (fields) => submitEdit({ type: 'updateUser', id: user.id, fields }),
  };

  return (
    <Screen title={SETTINGS_TEXT.title}>
      <SyncBanner />
      <ItemCard
        color="primaryText"
        icon="account-outline"
        title={user.email}
        subtitle={SETTINGS_TEXT.tiers[user.tier]}
      />
      <SectionHeader title={SETTINGS_TEXT.daySection} />
      <WorkHoursFields {...fieldProps} />
      <TimeSettingField name="planTime" {...fieldProps} />
      <NotificationPermission />
      <SectionHeader title={SETTINGS_TEXT.timeSection} />
      <ClockFields {...fieldProps} />
      <Button
        variant="danger"
        icon="logout"
        label={SETTINGS_TEXT.signOut}
        onPress={signOut}
        style={styles.signOutButton}
      />
    </Screen>
  );
}
