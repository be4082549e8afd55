import { ListRow } from '@Components/ListRow';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useSignOut } from '@Hooks/useSignOut';
import type { ReactElement } from 'react';

import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function AccountSection(): ReactElement {
  const signOut = useSignOut();
  const { isDeleting, deleteAccount } = useAccountDeletion();
  return (
    <SettingsSection title={SETTINGS_TEXT.accountSection}>
      <ListRow icon="logout" title={SETTINGS_TEXT.signOut} onPress={signOut} />
      <ActionRow
        destructive
        icon="trash-can-outline"
        title={SETTINGS_TEXT.deletion.action}
        isRunning={isDeleting}
        onPress={deleteAccount}
      />
    </SettingsSection>
  );
}
