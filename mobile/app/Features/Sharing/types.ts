import type { Interval, MessageOptions, MessageStyle, SlotQuery } from '@daylark/core';

export type SendMethod = 'share' | 'copy';

export type MessageSettings = MessageOptions & { holdsSlots: boolean; addsLink: boolean };

export type SlotSelection = {
  selectedSlots: readonly Interval[];
  query: SlotQuery;
  /** The offer that is being sent again. */
  offerId?: string;
  /** Overrides the remembered style. */
  style?: MessageStyle;
};
