import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { formatSlotMessage, getBookingUrl, mergeIntervals } from '@daylark/core';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';

import { findOfferLink, findRefillableOfferId } from '../offerChanges';
import type { MessageSettings, SlotSelection } from '../types';
import { useStoredSettings } from './useStoredSettings';

/** Previews the slug of a new link, which the server generates on sending. */
const SLUG_PLACEHOLDER = '…';

export type MessageDraft = {
  previewText: string;
  /** `linkUrl` null omits the link. */
  formatMessage: (linkUrl: string | null) => string;
  settings: MessageSettings;
  /** Whether `settings.addsLink` applies now. It does not offline. */
  includesLink: boolean;
  hasCustomWording: boolean;
  /** Persists `changes`. An undefined value restores that setting's default. */
  updateSettings: (changes: Partial<MessageSettings>) => void;
};

export function useMessageDraft(selection: SlotSelection): MessageDraft {
  const { selectedSlots, query } = selection;
  const { timeZone, tier } = useUser();
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const offerId = findRefillableOfferId(useRecordTable('slotOffer'), selection);
  const link = findOfferLink(useRecordTable('bookingLink'), offerId);
  const [stored, setStored] = useStoredSettings();
  const lineCount = stored.joinsAdjacent
    ? mergeIntervals(selectedSlots).length
    : selectedSlots.length;
  const settings: MessageSettings = {
    greeting: stored.greeting ?? SLOT_MESSAGE_TEXT.formatGreeting(lineCount),
    signOff: stored.signOff ?? '',
    clockFormat: stored.clockFormat ?? '24h',
    joinsAdjacent: stored.joinsAdjacent ?? false,
    showsRecipientTime: stored.showsRecipientTime ?? true,
    holdsSlots: stored.holdsSlots ?? true,
    addsLink: tier === 'pro' && (stored.addsLink ?? false),
  };
  const includesLink = settings.addsLink && isOnline;
  const previewUrl = includesLink ? getBookingUrl(apiUrl, link?.slug || SLUG_PLACEHOLDER) : null;

  function formatMessage(linkUrl: string | null): string {
    const { recipientTimeZone } = query;
    const linkText = linkUrl
      ? SLOT_MESSAGE_TEXT.link.formatInvitation(selectedSlots.length, linkUrl)
      : '';
    return formatSlotMessage(selectedSlots, { ...settings, timeZone, recipientTimeZone, linkText });
  }

  return {
    previewText: formatMessage(previewUrl),
    formatMessage,
    settings,
    includesLink,
    hasCustomWording: stored.greeting !== undefined || Boolean(stored.signOff),
    updateSettings: (changes) => setStored({ ...stored, ...changes }),
  };
}
