import { type Edit, getBookingUrl, isLinkAccepting } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import type { Replica } from '@Store/replica';

import { waitWithTimeout } from '../checkCalendars';
import {
  createLinkEdit,
  createOfferEdit,
  findOfferLink,
  type OutgoingOffer,
  type ReversibleEdit,
} from '../offerChanges';

const CONFIRMATION_TIMEOUT_MS = 5_000;

/** Resolves to null, with every edit reverted, unless the server has a link that accepts bookings. */
type PublishOffer = (
  offer: OutgoingOffer,
  formatMessage: (linkUrl: string) => string,
) => Promise<{ message: string; undoEdits: Edit[] } | null>;

/** Saves an offer and its link before sharing, since the app may be suspended once it shares. */
export function usePublishOffer(): PublishOffer {
  const client = useClient();
  const { apiUrl, clock } = useServices();
  const submitEdit = useSubmitEdit();
  const getReplica = (): Replica => client.store.getState().replica;

  return async (offer, formatMessage) => {
    const undoEdits: Edit[] = [];

    /** Resolves to whether the server has committed `edit`. */
    async function commitEdit({ edit, undoEdit }: ReversibleEdit): Promise<boolean> {
      if (!submitEdit(edit)) return false;
      const editKey = getReplica().editQueue.at(-1)?.key;
      await waitWithTimeout(client.requestSync(), CONFIRMATION_TIMEOUT_MS);
      const queuedEdit = getReplica().editQueue.find(({ key }) => key === editKey);
      // An unanswered edit may have been committed, so only a refused one is discarded.
      if (queuedEdit?.error) client.discardEdit(queuedEdit.key);
      else undoEdits.push(undoEdit);
      return queuedEdit === undefined;
    }

    const isLinkSaved = await commitEdit(createLinkEdit(getReplica().records, offer));
    const link = findOfferLink(getReplica().records.bookingLink, offer.id);
    if (isLinkSaved && link) {
      const message = formatMessage(getBookingUrl(apiUrl, link.slug));
      const sent = { message, sentTime: clock.now() };
      const isOfferSaved = await commitEdit(createOfferEdit(getReplica().records, offer, sent));
      if (isOfferSaved && isLinkAccepting(getReplica().records, link))
        return { message, undoEdits };
    }
    submitEdit(undoEdits);
    return null;
  };
}
