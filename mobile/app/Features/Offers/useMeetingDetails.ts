import {
  type Edit,
  getDefaultCalendar,
  getDefaultOfferTitle,
  type Interval,
  type SlotOffer,
  toInstantRange,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useState } from 'react';

type MeetingValues = { name: string; title: string; calendarId: string; location: string };

export type MeetingDetails = MeetingValues & {
  /** The trimmed `name`. */
  label: string | null;
  defaultTitle: string;
  updateValues: (changes: Partial<MeetingValues>) => void;
  /** The edits that add the event, and accept the offer if there is one. */
  createEdits: (eventId: string, slot: Interval, options?: { allowsOverlap: boolean }) => Edit[];
};

/** What the user says about a meeting before it is booked. The title follows the name until edited. */
export function useMeetingDetails(offer: SlotOffer | undefined): MeetingDetails {
  const calendar = useRecordTable('calendar');
  const [values, setValues] = useState<Partial<MeetingValues>>({});
  const name = values.name ?? offer?.label ?? '';
  const { location = '' } = values;
  const label = name.trim() || null;
  const defaultTitle = getDefaultOfferTitle({ label });
  const title = values.title ?? defaultTitle;
  const calendarId = values.calendarId ?? getDefaultCalendar({ calendar }).id;

  return {
    name,
    label,
    title,
    defaultTitle,
    calendarId,
    location,
    updateValues: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    createEdits(eventId, slot, options) {
      const fields = {
        ...toInstantRange(slot),
        title: title.trim() || defaultTitle,
        calendarId,
        location: location.trim() || null,
      };
      if (!offer) return [{ type: 'createEvent', id: eventId, fields }];
      const { id } = offer;
      const edits: Edit[] = [
        { type: 'acceptSlotOffer', id, fields: { ...fields, ...options, eventId } },
      ];
      return label === offer.label
        ? edits
        : [{ type: 'updateSlotOffer', id, fields: { label } }, ...edits];
    },
  };
}
