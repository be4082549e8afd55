import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useSubscriptionStatus } from '@Features/Pro/hooks/useSubscriptionStatus';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useServices } from '@Hooks/useServices';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useState } from 'react';

const TEXT = SETTINGS_TEXT.deletion;

export function useAccountDeletion(): { isDeleting: boolean; deleteAccount: () => void } {
  const client = useClient();
  const confirm = useConfirm();
  const { fileShare } = useServices();
  const { isPro, isStoreManaged } = useSubscriptionStatus();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: TEXT.title,
      text: isPro && isStoreManaged ? `${TEXT.text}\n\n${TEXT.subscriptionWarning}` : TEXT.text,
      confirmLabel: TEXT.confirm,
      cancelLabel: TEXT.cancel,
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    fileShare.deleteSharedFiles();
    await client.deleteAccount();
  }

  return {
    isDeleting,
    deleteAccount() {
      confirmAndDelete().catch((error) => {
        setIsDeleting(false);
        showNotice({ text: getErrorText(error), tone: 'error' });
      });
    },
  };
}
