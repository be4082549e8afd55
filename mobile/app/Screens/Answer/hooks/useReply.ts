import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import {
  DEFAULT_SLOT_QUERY,
  type Edit,
  formatSlotMessage,
  formatSlotPhrase,
  getSlotStatus,
  type Interval,
  type SlotStyleOptions,
} from '@daylark/core';
import type { MeetingDetails } from '@Features/Offers/useMeetingDetails';
import type { CalendarCheck } from '@Features/Sharing/hooks/useCalendarCheck';
import { useLastSend } from '@Features/Sharing/hooks/useLastSend';
import { useMessageDraft } from '@Features/Sharing/hooks/useMessageDraft';
import { useUndoSend } from '@Features/Sharing/hooks/useUndoSend';
import { createOfferEdit, findOfferLink } from '@Features/Sharing/offerChanges';
import { useClient } from '@Hooks/useClient';
import { useFirstSuccess } from '@Hooks/useFirstSuccess';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { useEffect, useRef, useState } from 'react';

import type { Answer } from './useAnswer';

export type ReplyAction = 'book' | 'replyOnly' | 'counterOffer';

/** `isShared` is false once the share sheet was closed without sending. */
export type BookedReply = { eventId: string; text: string; isShared: boolean; undoEdits: Edit[] };

export type Reply = {
  /** Empty while there is nothing to answer. */
  text: string;
  /** The action whose calendar check is running. */
  pendingAction: ReplyAction | null;
  booked: BookedReply | null;
  /** Checks the calendars first. Never rejects. */
  sendReply: (action: ReplyAction) => Promise<void>;
  shareAgain: () => Promise<void>;
  undoBooking: () => void;
};

function formatReply(
  { slot, nearestSlots, rows, search }: Answer,
  options: SlotStyleOptions,
): string {
  if (slot) return TEXT.acceptance(formatSlotPhrase(slot, options));
  if (rows.length === 0) return '';
  const refusal = TEXT.refusal(rows.length);
  if (nearestSlots.length === 0) return refusal;
  const { durationMin } = search;
  const list = formatSlotMessage(nearestSlots, {
    ...options,
    durationMin,
    greeting: '',
    signOff: '',
    showsRecipientTime: true,
  });
  return options.style === 'casual'
    ? `${refusal} ${TEXT.casualCounterOffer} ${list}`
    : `${refusal} ${TEXT.counterOffer(nearestSlots.length)}\n\n${list}`;
}

export function useReply(answer: Answer, details: MeetingDetails, check: CalendarCheck): Reply {
  const navigation = useNavigation<RootNavigation>();
  const { store } = useClient();
  const { share, clock } = useServices();
  const user = useUser();
  const submitEdit = useSubmitEdit();
  const [, setLastSend] = useLastSend();
  const recordSend = useFirstSuccess('Send');
  const recordBooking = useFirstSuccess('Booking');
  const { showSentNotice } = useUndoSend();
  const [pendingAction, setPendingAction] = useState<ReplyAction | null>(null);
  const [booked, setBooked] = useState<BookedReply | null>(null);
  const { slot, nearestSlots } = answer;
  const { now, offer, durationMin, recipientTimeZone } = answer.search;
  const selection = {
    selectedSlots: nearestSlots,
    query: {
      ...DEFAULT_SLOT_QUERY,
      durationMin,
      recipientTimeZone,
      recipientName: details.label ?? undefined,
    },
    offerId: offer?.id,
  };
  const { settings } = useMessageDraft(selection);
  // The standard style is the sender's clock, and a reply is on the recipient's.
  const style = settings.style === 'casual' ? 'casual' : 'theirTime';
  const text = formatReply(answer, { ...user, recipientTimeZone, now, style });

  // A reply that changes while the check runs is not the one that the user confirmed.
  const latestTextRef = useRef(text);
  useEffect(() => {
    latestTextRef.current = text;
  }, [text]);

  async function shareText(message: string): Promise<boolean> {
    const result = await share.shareText(message).catch(() => null);
    if (result === null) showNotice({ text: OFFERS_TEXT.success.shareFailed, tone: 'error' });
    return result === 'shared';
  }

  function validateSlots(): boolean {
    const { records } = store.getState().replica;
    const areFree = (slot ? [slot] : nearestSlots).every(
      (each) => getSlotStatus(records, each, clock.now()).status === 'free',
    );
    if (!areFree) showNotice({ text: TEXT.justTaken, tone: 'warning' });
    return areFree && latestTextRef.current === text;
  }

  async function shareBookedReply(reply: BookedReply): Promise<void> {
    const isShared = await shareText(reply.text);
    setBooked((current) => current && { ...current, isShared });
  }

  function undoBooking({ undoEdits }: BookedReply): void {
    if (!submitEdit(undoEdits)) return;
    setBooked(null);
    showNotice({ text: TEXT.undone, tone: 'info' });
  }

  async function bookAndReply(acceptedSlot: Interval): Promise<void> {
    const eventId = createId();
    if (!submitEdit(details.createEdits(eventId, acceptedSlot))) return;
    const undoEdits: Edit[] = [{ type: 'deleteEvent', id: eventId, fields: {} }];
    if (offer)
      undoEdits.push({ type: 'updateSlotOffer', id: offer.id, fields: { status: 'open' } });
    const reply = { eventId, text, isShared: true, undoEdits };
    if (recordBooking()) {
      setBooked(reply);
      return shareBookedReply(reply);
    }
    // The result screen is also where an unsent reply is sent.
    if (!(await shareText(text))) return setBooked({ ...reply, isShared: false });
    showNotice({
      text: OFFERS_TEXT.success.title,
      actionLabel: OFFERS_TEXT.offer.undo,
      onAction: () => undoBooking(reply),
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function sendCounterOffer(): Promise<void> {
    if (!(await shareText(text))) return;
    const offerId = offer?.id ?? createId();
    const { edit, undoEdit } = createOfferEdit(
      store.getState().replica.records,
      { id: offerId, selection, settings },
      { message: text, sentTime: clock.now() },
    );
    if (!submitEdit(edit)) return;
    setLastSend({ offerId, undoEdits: [undoEdit] });
    // The screen also warns that an earlier message's link still takes bookings.
    const hasEarlierLink = findOfferLink(store.getState().replica.records.bookingLink, offerId);
    if (recordSend() || hasEarlierLink)
      return navigation.replace('OfferSent', { offerId, method: 'share' });
    showSentNotice({ offerId, undoEdits: [undoEdit] }, 'share');
    navigation.goBack();
  }

  return {
    text,
    pendingAction,
    booked,
    async sendReply(action) {
      if (pendingAction) return;
      setPendingAction(action);
      const isVerified = await check.verifyTimes({
        confirmLabel:
          action === 'book' ? OFFERS_TEXT.accept.bookAnyway : SLOT_MESSAGE_TEXT.check.sendAnyway,
        validate: validateSlots,
      });
      setPendingAction(null);
      if (!isVerified) return;
      if (action === 'counterOffer') await sendCounterOffer();
      else if (action === 'book' && slot) await bookAndReply(slot);
      else if (await shareText(text)) showNotice({ text: TEXT.replied });
    },
    async shareAgain() {
      if (booked) await shareBookedReply(booked);
    },
    undoBooking() {
      if (booked) undoBooking(booked);
    },
  };
}
