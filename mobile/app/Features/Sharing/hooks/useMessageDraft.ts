import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import {
  formatDuration,
  formatSlotMessage,
  getBookingUrl,
  isSlotRange,
  listMessageLines,
} from '@daylark/core';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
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
  /** Whether the link of an earlier message will offer the new times. */
  hasEarlierLink: boolean;
  hasCustomWording: boolean;
  /** Persists `changes`. An undefined value restores that setting's default. */
  updateSettings: (changes: Partial<MessageSettings>) => void;
};

export function useMessageDraft(selection: SlotSelection): MessageDraft {
  const { selectedSlots, query } = selection;
  const { durationMin, recipientTimeZone } = query;
  const user = useUser();
  const now = useNow();
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const offerId = findRefillableOfferId(useRecordTable('slotOffer'), selection);
  const link = findOfferLink(useRecordTable('bookingLink'), offerId);
  const [stored, setStored] = useStoredSettings(query.isLeisure);
  const style = selection.style ?? stored.style ?? (query.isLeisure ? 'casual' : 'standard');
  const hasRange = selectedSlots.some((slot) => isSlotRange(slot, durationMin));
  const defaultGreeting = SLOT_MESSAGE_TEXT.formatGreeting(
    listMessageLines(selectedSlots, durationMin).length,
    hasRange ? formatDuration(durationMin) : null,
  );
  const settings: MessageSettings = {
    style,
    greeting: stored.greeting ?? (style === 'casual' ? '' : defaultGreeting),
    signOff: stored.signOff ?? '',
    showsRecipientTime: stored.showsRecipientTime ?? true,
    holdsSlots: stored.holdsSlots ?? true,
    addsLink: user.tier === 'pro' && (stored.addsLink ?? false),
  };
  const includesLink = settings.addsLink && isOnline;
  const previewUrl = includesLink ? getBookingUrl(apiUrl, link?.slug || SLUG_PLACEHOLDER) : null;

  function formatMessage(linkUrl: string | null): string {
    const linkText = linkUrl
      ? SLOT_MESSAGE_TEXT.link.formatInvitation(hasRange || selectedSlots.length > 1, linkUrl)
      : '';
    return formatSlotMessage(selectedSlots, {
      ...user,
      ...settings,
      durationMin,
      recipientTimeZone,
      now,
      linkText,
    });
  }

  return {
    previewText: formatMessage(previewUrl),
    formatMessage,
    settings,
    includesLink,
    hasEarlierLink: link?.active === true && user.tier === 'pro',
    hasCustomWording: stored.greeting !== undefined || Boolean(stored.signOff),
    updateSettings: (changes) => setStored({ ...stored, ...changes }),
  };
}
