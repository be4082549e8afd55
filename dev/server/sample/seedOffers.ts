import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  formatSlotMessage,
  getHoldExpiry,
  getUser,
  HOUR_MS,
  listSlotDays,
  preselectSlots,
  type SlotOffer,
  type SlotQuery,
  toInstant,
  toInstantRange,
} from '@daylark/core';

import type { SampleContext } from './sampleContext.ts';

/** Offered slots start after tomorrow, so that Home's free time and the plan do not change. */
const FIRST_DAY_OFFSET = 2;
const LAST_DAY_OFFSET = 6;

type SampleOffer = Pick<SlotQuery, 'durationMin' | 'windows'> & { label: string; ageMs: number };

function addOffer(
  context: SampleContext,
  { label, ageMs, ...options }: SampleOffer,
): Pick<SlotOffer, 'id' | 'slots'> {
  const user = getUser(context.records);
  const sentTime = context.now - ageMs;
  const query: SlotQuery = {
    ...options,
    range: {
      preset: 'custom',
      firstDate: context.getDate(FIRST_DAY_OFFSET),
      lastDate: context.getDate(LAST_DAY_OFFSET),
    },
    includesWeekends: false,
    recipientTimeZone: null,
  };
  const search = { query, now: sentTime };
  const selectedSlots = preselectSlots(listSlotDays(context.records, search), search);
  const slots = selectedSlots.map(toInstantRange);
  const id = context.addEdit('createSlotOffer', {
    ...options,
    label,
    slots,
    message: formatSlotMessage(selectedSlots, {
      greeting: `Hi ${label}, would one of these work?`,
      signOff: 'Alex',
      ...user,
      style: 'standard',
      durationMin: options.durationMin,
      now: sentTime,
      showsRecipientTime: false,
    }),
    sentAt: toInstant(sentTime),
    holdUntil: toInstant(getHoldExpiry(sentTime, user)),
  });
  return { id, slots };
}

export function seedOffers(context: SampleContext): void {
  const { id, slots } = addOffer(context, {
    label: 'Jonas',
    durationMin: 45,
    windows: ['afternoon'],
    ageMs: 2 * DAY_MS,
  });
  const start = slots.at(-1)?.start;
  if (!start) throw new Error(`Sample slotOffer ${id} has no slot to accept.`);
  context.addEdit(
    'acceptSlotOffer',
    { eventId: randomUUID(), start, title: 'Coffee with Jonas' },
    { id },
  );

  addOffer(context, { label: 'Priya', durationMin: 30, windows: [], ageMs: HOUR_MS });
}
