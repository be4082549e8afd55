import { BOOKING_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import type { Booking } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useConfirm } from '@Hooks/useConfirm';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { selectIsSyncInterrupted } from '@Store/selectors';
import { showNotice } from '@Utils/showNotice';

export function useCancelBooking(): (booking: Booking, slotText: string) => Promise<void> {
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();
  const isInterrupted = useAppSelector(selectIsSyncInterrupted);

  return async ({ id, guestName }, slotText) => {
    const isConfirmed = await confirm({
      title: TEXT.cancelTitle,
      text: TEXT.formatCancelText(guestName, slotText),
      confirmLabel: TEXT.confirmCancel,
      cancelLabel: TEXT.keep,
      destructive: true,
    });
    if (!isConfirmed || !submitEdit({ type: 'cancelBooking', id, fields: {} })) return;
    showNotice({ text: isInterrupted ? TEXT.cancelledOffline : TEXT.cancelled });
  };
}
