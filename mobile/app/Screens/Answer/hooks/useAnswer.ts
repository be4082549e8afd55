import { ScreenReadyContext } from '@Contexts/ScreenReadyContext';
import {
  type AnswerOption,
  type AnswerSearch,
  DEFAULT_SLOT_QUERY,
  findBestSlot,
  findMatchingOffer,
  getAnswerOption,
  getUser,
  type Interval,
  listNearestSlots,
  type MessageReading,
  parseReply,
  type SlotOffer,
  type Span,
  type TimeWindow,
  warmMessageReader,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { scheduleReaderWarmUp } from '@Utils/scheduleReaderWarmUp';
import { useContext, useEffect, useState } from 'react';

/** `key` identifies a time across corrections. */
export type AnswerRow = AnswerOption & { key: string };

export type Answer = {
  text: string;
  highlights: Span[];
  search: AnswerSearch;
  /** An awaiting offer that the message may answer, while it is not taken as its answer. */
  matchingOffer: SlotOffer | undefined;
  rows: AnswerRow[];
  /** The time to accept. Without one, the reply offers `nearestSlots`. */
  slot: Interval | undefined;
  nearestSlots: Interval[];
  setText: (text: string) => void;
  setOfferId: (offerId: string) => void;
  setDurationMin: (durationMin: number) => void;
  setTimeZone: (timeZone: string | null) => void;
  /** Null declines every proposed time. */
  selectStart: (start: number | null) => void;
  /** Replaces the time with `key`, or adds one under a new key. A null `start` removes it. */
  correctTime: (key: string, start: number | null) => void;
};

const EMPTY_READING: MessageReading = {
  times: [],
  refusedIntervals: [],
  timeZone: null,
  durationMin: null,
};

function listHighlights(times: { span: Span }[]): Span[] {
  return times
    .map(({ span }) => span)
    .sort((first, second) => first.start - second.start)
    .filter((span, index, spans) => spans.slice(0, index).every(({ end }) => end <= span.start));
}

export function useAnswer(initialOfferId: string | undefined): Answer {
  const records = useRecords();
  const now = useNow();
  const [text, setText] = useState('');
  const [offerId, setOfferId] = useState(initialOfferId);
  const [chosenDurationMin, setDurationMin] = useState<number>();
  const [chosenTimeZone, setTimeZone] = useState<string | null>(null);
  const [selectedStart, selectStart] = useState<number | null>();
  const [corrections, setCorrections] = useState<Record<string, number | null>>({});

  const { timeZone, dateOrder } = getUser(records);
  const context = { now, timeZone, dateOrder, senderTimeZone: chosenTimeZone };
  const match = offerId ? undefined : findMatchingOffer(records, text, context);
  const chosenOffer = records.slotOffer.get(offerId ?? '');
  const offer = match?.isCertain
    ? match.offer
    : chosenOffer?.status === 'accepted'
      ? undefined
      : chosenOffer;
  const reading = text === '' ? EMPTY_READING : parseReply(text, offer, context);
  const isReady = useContext(ScreenReadyContext);
  useEffect(() => {
    if (isReady) scheduleReaderWarmUp(warmMessageReader, { now, timeZone, dateOrder });
  }, [isReady, now, timeZone, dateOrder]);
  const search: AnswerSearch = {
    now,
    offer,
    durationMin:
      chosenDurationMin ??
      offer?.durationMin ??
      reading.durationMin ??
      DEFAULT_SLOT_QUERY.durationMin,
    recipientTimeZone: chosenTimeZone ?? reading.timeZone ?? offer?.recipientTimeZone ?? null,
    refusedIntervals: reading.refusedIntervals,
  };

  const times = new Map<string, TimeWindow>(
    reading.times.map((time) => [`${time.start}-${time.end}`, time]),
  );
  for (const [key, start] of Object.entries(corrections)) {
    if (start === null) times.delete(key);
    else times.set(key, { start, end: null });
  }
  const rows = [...times].map(([key, time]) => ({
    key,
    ...getAnswerOption(records, time, search),
  }));
  const isDeclined = selectedStart === null;
  const slot = isDeclined
    ? undefined
    : (rows.flatMap(({ slots }) => slots).find(({ start }) => start === selectedStart) ??
      findBestSlot(records, rows, search));

  return {
    text,
    highlights: listHighlights(reading.times),
    search,
    matchingOffer: offer ? undefined : match?.offer,
    rows,
    slot,
    nearestSlots: slot
      ? []
      : listNearestSlots(records, rows, {
          ...search,
          refusedIntervals: [...search.refusedIntervals, ...rows.map(({ interval }) => interval)],
        }),
    setText(nextText) {
      setText(nextText);
      // Choices survive typing, but not a different message.
      if (nextText !== '' && Math.abs(nextText.length - text.length) <= 1) return;
      setCorrections({});
      selectStart(undefined);
    },
    setOfferId,
    setDurationMin,
    setTimeZone,
    selectStart,
    correctTime(key, start) {
      setCorrections({ ...corrections, [key]: start });
      if (start !== null) selectStart(start);
    },
  };
}
