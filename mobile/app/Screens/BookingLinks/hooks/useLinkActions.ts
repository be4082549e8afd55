import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { type BookingLink, getBookingUrl } from '@daylark/core';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';

type LinkActions = {
  copyLink: () => Promise<void>;
  shareLink: () => void;
  openEditor: () => void;
  setActive: (active: boolean) => void;
};

const TEXT = BOOKING_LINKS_TEXT.link;

export function useLinkActions({ id, slug }: BookingLink): LinkActions {
  const navigation = useNavigation<RootNavigation>();
  const { apiUrl, clipboard, share } = useServices();
  const submitEdit = useSubmitEdit();
  const requirePro = useProGate();
  const url = getBookingUrl(apiUrl, slug);

  return {
    async copyLink() {
      try {
        await clipboard.copyText(url);
        showNotice({ text: TEXT.copied });
      } catch {
        showNotice({ text: TEXT.copyFailed, tone: 'error' });
      }
    },
    shareLink() {
      share.shareText(url).catch(() => showNotice({ text: TEXT.shareFailed, tone: 'error' }));
    },
    openEditor: () => navigation.navigate('BookingLinkEditor', { linkId: id }),
    setActive(active) {
      const saveActive = (): boolean =>
        submitEdit({ type: 'updateBookingLink', id, fields: { active } });
      if (active) requirePro('bookingLinks', 0, saveActive);
      else saveActive();
    },
  };
}
