import { type MessageContext, type MessageReading, parseProposedTimes } from '../language/index.ts';
import { listAwaitingOffers, listOfferLines } from '../offers/index.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/index.ts';
import { intervalsOverlap } from '../time/index.ts';

/** `isCertain` means that the message is meaningless without the offer, and fits no other. */
export type OfferMatch = { offer: SlotOffer; isCertain: boolean };

function countOfferedTimes(offer: SlotOffer, { times }: MessageReading): number {
  const lines = listOfferLines(offer);
  return times.filter(({ start, end }) =>
    lines.some((line) => intervalsOverlap(line, { start, end: end ?? start + 1 })),
  ).length;
}

/**
 * Reads a message, as the answer to `offer` if there is one. Its recipient may quote the times on
 * either clock, so the user's applies if only that reading gives an offered time.
 */
export function parseReply(
  message: string,
  offer: SlotOffer | undefined,
  context: MessageContext,
): MessageReading {
  if (!offer) return parseProposedTimes(message, context);
  const offeredLines = listOfferLines(offer);
  const senderTimeZone = context.senderTimeZone ?? offer.recipientTimeZone;
  const reading = parseProposedTimes(message, { ...context, offeredLines, senderTimeZone });
  if (!senderTimeZone || countOfferedTimes(offer, reading) > 0) return reading;
  const quoted = parseProposedTimes(message, { ...context, offeredLines, senderTimeZone: null });
  const isQuoted = quoted.times.some(
    ({ start, end }) => end === null && offeredLines.some((line) => line.start === start),
  );
  return isQuoted ? quoted : reading;
}

/** The newest awaiting offer that has every time which the message names or selects. */
export function findMatchingOffer(
  records: Pick<RecordSet, 'slotOffer'>,
  message: string,
  context: MessageContext,
): OfferMatch | undefined {
  if (message === '') return undefined;
  const [offer, otherOffer] = listAwaitingOffers(records, context.now).filter((each) => {
    const reading = parseReply(message, each, context);
    return reading.times.length > 0 && countOfferedTimes(each, reading) === reading.times.length;
  });
  return (
    offer && {
      offer,
      isCertain: !otherOffer && parseProposedTimes(message, context).times.length === 0,
    }
  );
}
