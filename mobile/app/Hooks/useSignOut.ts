import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { selectEditQueue } from '@Store/selectors';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';

import { useClient } from './useClient';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';

/** Signs out, after a confirmation when unsynced edits would be lost. */
export function useSignOut(): () => void {
  const client = useClient();
  const confirm = useConfirm();
  const { fileShare } = useServices();

  async function confirmAndSignOut(): Promise<void> {
    const editCount = selectEditQueue(client.store.getState()).length;
    const isConfirmed =
      editCount === 0 ||
      (await confirm({
        title: SETTINGS_TEXT.signOutTitle,
        text: SETTINGS_TEXT.signOutText(editCount),
        confirmLabel: SETTINGS_TEXT.signOutConfirm,
        destructive: true,
      }));
    if (!isConfirmed) return;
    await client.signOut();
    fileShare.deleteSharedFiles();
  }

  return () => {
    confirmAndSignOut().catch((error) => showNotice({ text: getErrorText(error), tone: 'error' }));
  };
}
