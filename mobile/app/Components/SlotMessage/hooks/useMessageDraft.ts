import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { formatSlotMessage, mergeIntervals, type MessageOptions } from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';
import { useUser } from '@Hooks/useUser';

import type { SlotSelection } from '../types';

export type MessageSettings = MessageOptions & { holdsSlots: boolean };

export type MessageDraft = {
  text: string;
  settings: MessageSettings;
  hasCustomWording: boolean;
  /** Persists `changes`. An undefined value restores that setting's default. */
  updateSettings: (changes: Partial<MessageSettings>) => void;
};

export function useMessageDraft({ picks, query }: SlotSelection): MessageDraft {
  const { timeZone } = useUser();
  const [stored, setStored] = usePreference<Partial<MessageSettings>>('messageSettings', {});
  const lineCount = stored.joinsAdjacent ? mergeIntervals(picks).length : picks.length;
  const settings: MessageSettings = {
    greeting: stored.greeting ?? SLOT_MESSAGE_TEXT.formatGreeting(lineCount),
    signOff: stored.signOff ?? '',
    clockFormat: stored.clockFormat ?? '24h',
    joinsAdjacent: stored.joinsAdjacent ?? false,
    showsRecipientTime: stored.showsRecipientTime ?? true,
    holdsSlots: stored.holdsSlots ?? true,
  };
  const { recipientTimeZone } = query;

  return {
    text: formatSlotMessage(picks, { ...settings, timeZone, recipientTimeZone }),
    settings,
    hasCustomWording: stored.greeting !== undefined || Boolean(stored.signOff),
    updateSettings: (changes) => setStored({ ...stored, ...changes }),
  };
}
