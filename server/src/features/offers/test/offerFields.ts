import { toTestInstant, toTestSlot } from '../../edits/test/testAccount.ts';

export const OFFER_FIELDS = {
  label: 'Sam',
  slots: [toTestSlot('09:30', '10:00'), toTestSlot('10:00', '10:30'), toTestSlot('14:00', '14:30')],
  durationMin: 30,
  message: 'Would one of these work?',
  holdUntil: toTestInstant('09:00', 13),
};
