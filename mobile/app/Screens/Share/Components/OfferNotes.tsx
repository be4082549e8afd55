import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import { formatTimeRange, intervalsOverlap, listOfferLines } from '@daylark/core';
import type { ReactElement } from 'react';

import type { SlotFormat } from '../formatPicker';
import type { PickerSlot } from '../pickerDays';
import { NoteLine } from './NoteLine';

type OfferNotesProps = { slots: readonly PickerSlot[]; format: SlotFormat };

/** Names the recipient and the times of each offer that overlaps `slots`. */
export function OfferNotes({ slots, format }: OfferNotesProps): ReactElement[] {
  const offers = new Set(slots.flatMap(({ offer }) => offer ?? []));
  return [...offers].map((offer) => {
    const times = listOfferLines(offer)
      .filter((line) => slots.some((slot) => intervalsOverlap(slot, line)))
      .map((line) => formatTimeRange(line, format));
    const text = `${times.join(', ')} · ${TEXT.slot.offeredTo(offer.label)}`;
    return <NoteLine key={offer.id} icon="account-clock" color="warning" text={text} />;
  });
}
