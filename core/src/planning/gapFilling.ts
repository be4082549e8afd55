import { BUFFER_MIN, SLOT_STEP_MIN } from '../availability/openSlots.ts';
import { MAX_SESSION_MIN, MIN_SESSION_MIN } from './taskProgress.ts';

/** All times are minutes since the epoch, which stay small integers in an interpreter. */
export type Gap = {
  /** On a quarter hour. */
  start: number;
  end: number;
  dayIndex: number;
  /** Only an item that is due by this time may use the gap. It is finite on a day off. */
  latestDue: number;
};

export type WorkItem = {
  id: string;
  durationMin: number;
  earliestStart: number;
  due: number;
  isSplittable: boolean;
  /** Whether it may directly follow another short item. */
  isShort: boolean;
};

export type Piece = { item: WorkItem; gap: Gap; start: number; durationMin: number };

/** An item while it is being packed. A higher `weight` makes a gap prefer it. */
export type Candidate = { item: WorkItem; remainingMin: number; weight: number };

/** The next free start in a gap, for any item and for a short one. */
export type Cursor = { start: number; shortStart: number };

export type FillOptions = {
  /** What is left of the day's cap. */
  capMin: number;
  /** Leaves a buffer after every `MAX_SESSION_MIN`, and keeps an item of that length whole. */
  isRelaxed: boolean;
};

const SPLIT_STEP_MIN = 5;
const RELAXED_PERIOD_MIN = MAX_SESSION_MIN + SLOT_STEP_MIN;

export function roundUpToStep(minutes: number): number {
  return Math.ceil(minutes / SLOT_STEP_MIN) * SLOT_STEP_MIN;
}

/** The longest session of at most `limitMin` that leaves nothing, or enough for another session. */
export function getSessionMin(remainingMin: number, limitMin: number, stepMin: number): number {
  if (remainingMin <= limitMin) return remainingMin;
  const longestMin = Math.min(limitMin, remainingMin - MIN_SESSION_MIN);
  return longestMin < MIN_SESSION_MIN ? 0 : longestMin - (longestMin % stepMin);
}

export function canUseGap(item: WorkItem, gap: Gap): boolean {
  return item.earliestStart <= gap.start && item.due > gap.start && item.due <= gap.latestDue;
}

/** The minutes of `candidate` that fit in `gap` from `start`. */
export function getPieceMin(
  { item, remainingMin }: Omit<Candidate, 'weight'>,
  gap: Gap,
  start: number,
  capMin: number,
  isRelaxed: boolean,
): number {
  let limitMin = (item.due < gap.end ? item.due : gap.end) - start;
  if (!item.isSplittable || (isRelaxed && item.durationMin <= MAX_SESSION_MIN)) {
    return remainingMin <= limitMin && remainingMin <= capMin ? remainingMin : 0;
  }
  if (isRelaxed) {
    const periodCount = Math.floor(limitMin / RELAXED_PERIOD_MIN);
    limitMin =
      periodCount * MAX_SESSION_MIN + Math.min(limitMin % RELAXED_PERIOD_MIN, MAX_SESSION_MIN);
  }
  const stepMin = isRelaxed ? SLOT_STEP_MIN : SPLIT_STEP_MIN;
  return getSessionMin(remainingMin, limitMin < capMin ? limitMin : capMin, stepMin);
}

export function advanceCursor({ item, start, durationMin }: Piece, isRelaxed: boolean): Cursor {
  const pauseCount =
    isRelaxed && item.isSplittable ? Math.ceil(durationMin / MAX_SESSION_MIN) - 1 : 0;
  const end = start + durationMin + pauseCount * SLOT_STEP_MIN;
  const nextStart = roundUpToStep(end + BUFFER_MIN);
  return { start: nextStart, shortStart: item.isShort ? roundUpToStep(end) : nextStart };
}

/**
 * Depth-first search for the pieces that place the most weighted minutes in `gap`. Earlier
 * `candidates` are tried first, and the first descent always completes.
 */
export function fillGap(
  gap: Gap,
  candidates: readonly Candidate[],
  { capMin, isRelaxed, nodeLimit }: FillOptions & { nodeLimit: number },
): { pieces: Piece[]; nodeCount: number } {
  const pieces: Piece[] = [];
  const isUsed = candidates.map(() => false);
  let bestPieces: Piece[] = [];
  let bestValue = 0;
  let nodeCount = 0;
  let hasDescended = false;

  function extend(
    firstIndex: number,
    cursor: Cursor,
    remainingCapMin: number,
    value: number,
  ): void {
    nodeCount += 1;
    if (value > bestValue) {
      bestValue = value;
      bestPieces = [...pieces];
    }
    for (let index = 0; index < candidates.length && cursor.shortStart < gap.end; index += 1) {
      if (hasDescended && nodeCount >= nodeLimit) return;
      const candidate = candidates[index] as Candidate;
      const { item } = candidate;
      // An item that was passed over can still be cut to fill the end of the gap.
      if (isUsed[index] || (index < firstIndex && !item.isSplittable)) continue;
      const start = item.isShort ? cursor.shortStart : cursor.start;
      const durationMin = getPieceMin(candidate, gap, start, remainingCapMin, isRelaxed);
      const isWhole = durationMin === candidate.remainingMin;
      if (durationMin === 0 || (isWhole && index < firstIndex)) continue;

      // Finishing an item also saves the buffer that its last piece would need elsewhere.
      const savedMin = durationMin + (isWhole && !item.isShort ? SLOT_STEP_MIN : 0);
      const piece = { item, gap, start, durationMin };
      isUsed[index] = true;
      pieces.push(piece);
      extend(
        isWhole ? index + 1 : firstIndex,
        advanceCursor(piece, isRelaxed),
        remainingCapMin - durationMin,
        value + savedMin * candidate.weight,
      );
      pieces.pop();
      isUsed[index] = false;
    }
    hasDescended = true;
  }

  extend(0, { start: gap.start, shortStart: gap.start }, capMin, 0);
  return { pieces: bestPieces, nodeCount };
}
