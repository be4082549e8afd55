import { Button } from '@Components/Button';
import { BOOKING_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { type BookingLink, filterRecords } from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';

/** Renders nothing for a single booking, whose own card cancels it. */
export function CancelAllButton({ link }: { link: BookingLink }): ReactElement | null {
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();
  const isOnline = useIsOnline();
  const now = useNow();
  const bookingCount = filterRecords(
    useRecordTable('booking'),
    ({ linkId, status, start }) =>
      linkId === link.id && status === 'confirmed' && Date.parse(start) > now,
  ).length;
  if (bookingCount < 2) return null;

  async function cancelBookings(): Promise<void> {
    const isConfirmed = await confirm({
      title: TEXT.formatCancelAllTitle(bookingCount),
      text: TEXT.formatCancelAllText(link.title),
      confirmLabel: TEXT.confirmCancelAll,
      cancelLabel: TEXT.keepAll,
      destructive: true,
    });
    if (isConfirmed && submitEdit({ type: 'cancelLinkBookings', id: link.id, fields: {} })) {
      showNotice({ text: isOnline ? TEXT.cancelledAll : TEXT.cancelledAllOffline });
    }
  }

  return (
    <Button
      variant="text"
      size="small"
      label={TEXT.formatCancelAll(bookingCount)}
      onPress={() => void cancelBookings()}
    />
  );
}
