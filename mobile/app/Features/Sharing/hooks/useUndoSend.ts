import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { Edit } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { selectIsSyncInterrupted } from '@Store/selectors';
import { showNotice } from '@Utils/showNotice';

import { waitWithTimeout } from '../checkCalendars';
import { findOfferLink } from '../offerChanges';
import type { SendMethod } from '../types';
import { type LastSend, useLastSend } from './useLastSend';
import { useSentTitle } from './useSentTitle';

type UndoSend = {
  /** Resolves to false if a guest has booked in the meantime, or the edits are refused. */
  undoSend: (send: LastSend) => Promise<boolean>;
  /** Confirms `send` with a notice whose action is Undo. */
  showSentNotice: (send: LastSend, method: SendMethod) => void;
};

const TEXT = SLOT_MESSAGE_TEXT.sent;
const PULL_TIMEOUT_MS = 3_000;

function getUndoneText(undoEdits: readonly Edit[]): string {
  const types = undoEdits.map(({ type }) => type);
  if (!types.includes('deleteSlotOffer')) return TEXT.restored;
  return types.includes('deleteBookingLink') ? TEXT.deletedWithLink : TEXT.deleted;
}

export function useUndoSend(): UndoSend {
  const { store, requestSync } = useClient();
  const submitEdit = useSubmitEdit();
  const isOnline = useIsOnline();
  const getSentTitle = useSentTitle();
  const [, setLastSend] = useLastSend();

  /** Resolves to false if a guest's booking may be unknown to this device. */
  async function pullBookings(offerId: string): Promise<boolean> {
    if (!findOfferLink(store.getState().replica.records.bookingLink, offerId)) return true;
    const isFinished = await waitWithTimeout(requestSync(), PULL_TIMEOUT_MS);
    return isFinished && !selectIsSyncInterrupted(store.getState());
  }

  function isBooked(offerId: string): boolean {
    return store.getState().replica.records.slotOffer.get(offerId)?.status === 'accepted';
  }

  async function undoSend({ offerId, undoEdits }: LastSend): Promise<boolean> {
    const isCurrent = await pullBookings(offerId);
    if (isBooked(offerId) || !submitEdit(undoEdits)) return false;
    setLastSend(null);
    showNotice({ text: isCurrent ? getUndoneText(undoEdits) : TEXT.unconfirmed });
    return true;
  }

  async function undoFromNotice(send: LastSend): Promise<void> {
    if ((await undoSend(send)) || !isBooked(send.offerId)) return;
    showNotice({ text: TEXT.formatBooked(undefined), tone: 'info' });
  }

  function showSentNotice(send: LastSend, method: SendMethod): void {
    showNotice({
      text: isOnline ? getSentTitle(method) : `${getSentTitle(method)} ${TEXT.offlineText}`,
      actionLabel: TEXT.undo,
      onAction: () => void undoFromNotice(send),
    });
  }

  return { undoSend, showSentNotice };
}
