import { BUFFER_MIN } from '../availability/openSlots.ts';
import { DAY_MIN } from '../time/units.ts';
import {
  advanceCursor,
  type Candidate,
  canUseGap,
  type Cursor,
  fillGap,
  type Gap,
  getPieceMin,
  type Piece,
  roundUpToStep,
  type WorkItem,
} from './gapFilling.ts';
import { MIN_SESSION_MIN } from './taskProgress.ts';

const GAP_CANDIDATE_LIMIT = 10;
const GAP_NODE_LIMIT = 80;
const SEARCH_NODE_LIMIT = 12_000;
const REPAIR_NODE_LIMIT = 3_000;
/** With more items than this beyond all capacity, a search would change little. */
const MAX_REPAIRED_EXCESS_COUNT = 20;

/** `gaps` are in time order, and `capMins` holds each day's cap by `dayIndex`. */
export type Supply = { gaps: readonly Gap[]; capMins: readonly number[] };

export type Packing = { pieces: Piece[]; leftovers: Candidate[]; nodeCount: number };

type PackOptions = { isRelaxed?: boolean; nodeLimit?: number; weights?: Map<WorkItem, number> };

/** An item that cannot be split, or that may start only shortly before `gap`, has few other gaps. */
function getScarcity({ earliestStart, isSplittable, durationMin }: WorkItem, gap: Gap): number {
  const urgency = 1 + DAY_MIN / (gap.end - earliestStart + DAY_MIN);
  return isSplittable ? urgency : urgency * (1.05 + durationMin / 600);
}

/**
 * Places `items`, which are in due order, as late as possible by filling the gaps from last to
 * first. Every item that is due later may use a gap, so each gap has a wide choice and little waste.
 */
export function packLatest(
  items: readonly WorkItem[],
  supply: Supply,
  options: PackOptions,
): Packing {
  const { isRelaxed = false, nodeLimit = 0, weights } = options;
  const waiting = items.map((item) => ({ item, remainingMin: item.durationMin, weight: 1 }));
  const capMins = [...supply.capMins];
  const pieces: Piece[] = [];
  let pool: Candidate[] = [];
  let nodeCount = 0;
  for (let gapIndex = supply.gaps.length - 1; gapIndex >= 0; gapIndex -= 1) {
    const gap = supply.gaps[gapIndex] as Gap;
    while ((waiting[waiting.length - 1]?.item.due ?? 0) > gap.start) {
      pool.push(waiting.pop() as Candidate);
    }
    if (pool.length === 0) continue;
    const capMin = capMins[gap.dayIndex] as number;
    const candidates = pool.filter(
      (candidate) =>
        canUseGap(candidate.item, gap) &&
        getPieceMin(candidate, gap, gap.start, capMin, isRelaxed) > 0,
    );
    // Without weights, ties keep the latest due first, so the earliest due is left for today.
    for (const candidate of candidates) {
      const { item } = candidate;
      candidate.weight = weights
        ? getScarcity(item, gap) * (weights.get(item) ?? 1)
        : item.earliestStart;
    }
    const getEnd = ({ item }: Candidate): number => Math.min(item.due, gap.end);
    const shortlist = candidates
      .sort((first, second) => second.weight - first.weight)
      .slice(0, GAP_CANDIDATE_LIMIT)
      .sort(
        (first, second) =>
          getEnd(first) - getEnd(second) ||
          (weights ? +first.item.isShort - +second.item.isShort : 0),
      );
    const filling = fillGap(gap, shortlist, { capMin, isRelaxed, nodeLimit });
    nodeCount += filling.nodeCount;
    for (const piece of filling.pieces) {
      const candidate = shortlist.find(({ item }) => item === piece.item) as Candidate;
      candidate.remainingMin -= piece.durationMin;
      capMins[gap.dayIndex] = (capMins[gap.dayIndex] as number) - piece.durationMin;
      pieces.push(piece);
    }
    pool = pool.filter(({ remainingMin }) => remainingMin > 0);
  }
  return { pieces, leftovers: [...waiting, ...pool], nodeCount };
}

/** Repeats `packLatest`, each time preferring the items that were left over, until none is. */
function searchPacking(items: readonly WorkItem[], supply: Supply, nodeLimit: number): Packing {
  const weights = new Map<WorkItem, number>();
  let packing = packLatest(items, supply, {});
  let nodeCount = packing.nodeCount + items.length;
  for (let round = 0; packing.leftovers.length > 0 && nodeCount < nodeLimit; round += 1) {
    packing = packLatest(items, supply, { nodeLimit: GAP_NODE_LIMIT, weights });
    nodeCount += packing.nodeCount + items.length;
    // The factor varies with the round, so that two items do not merely trade places.
    for (const { item } of packing.leftovers) {
      weights.set(item, (weights.get(item) ?? 1) * (1.05 + (round % 4) / 20));
    }
  }
  return { ...packing, nodeCount };
}

/** A lower bound on the time that `item` takes from the gaps, with its buffer. */
function getMinimumSpan({ durationMin, isShort }: WorkItem): number {
  return roundUpToStep(durationMin + (isShort ? 0 : BUFFER_MIN));
}

/** For each of `items`, an upper bound on the sum of `getMinimumSpan` that fits by its due time. */
function listCapacities(items: readonly WorkItem[], { gaps }: Supply): number[] {
  let gapIndex = 0;
  let capacityMin = 0;
  return items.map(({ due }) => {
    let gap = gaps[gapIndex];
    for (; gap && gap.end <= due; gap = gaps[++gapIndex]) {
      capacityMin += roundUpToStep(gap.end - gap.start + BUFFER_MIN);
    }
    return capacityMin + (gap && gap.start < due ? roundUpToStep(due - gap.start + BUFFER_MIN) : 0);
  });
}

type OpenGap = Cursor & { gap: Gap };

/** A packing that grows by one item at a time, in the earliest time that is still free. */
class EarliestPacking {
  readonly pieces: Piece[] = [];
  private readonly capMins: number[];
  /** The gaps that are not yet full, in time order. */
  private readonly openGaps: OpenGap[];

  constructor(supply: Supply, pieces: readonly Piece[]) {
    this.capMins = [...supply.capMins];
    this.openGaps = supply.gaps.map((gap) => ({ gap, start: gap.start, shortStart: gap.start }));
    this.addPieces(pieces);
  }

  /** The pieces of `item` that fit by its due time, which may be less than all of it. */
  findPieces(item: WorkItem): Piece[] {
    const { due, isShort, isSplittable } = item;
    const pieces: Piece[] = [];
    const candidate = { item, remainingMin: item.durationMin };
    // A split leaves at least `MIN_SESSION_MIN` on both sides.
    const leastMin = isSplittable ? Math.min(item.durationMin, MIN_SESSION_MIN) : item.durationMin;
    let dayIndex = -1;
    let capMin = 0;
    for (const openGap of this.openGaps) {
      const { gap } = openGap;
      if (gap.start >= due) break;
      const start = isShort ? openGap.shortStart : openGap.start;
      if (gap.end - start < leastMin || !canUseGap(item, gap)) continue;
      if (gap.dayIndex !== dayIndex) capMin = this.capMins[(dayIndex = gap.dayIndex)] as number;
      const durationMin = getPieceMin(candidate, gap, start, capMin, false);
      if (durationMin === 0) continue;
      pieces.push({ item, gap, start, durationMin });
      candidate.remainingMin -= durationMin;
      capMin -= durationMin;
      if (candidate.remainingMin === 0) break;
    }
    return pieces;
  }

  /** The pieces of one gap are in time order. */
  addPieces(pieces: readonly Piece[]): void {
    for (const piece of pieces) {
      const { gap } = piece;
      this.pieces.push(piece);
      this.capMins[gap.dayIndex] = (this.capMins[gap.dayIndex] as number) - piece.durationMin;
      const index = this.openGaps.findIndex((openGap) => openGap.gap === gap);
      const { start, shortStart } = advanceCursor(piece, false);
      if (shortStart < gap.end) this.openGaps[index] = { gap, start, shortStart };
      else this.openGaps.splice(index, 1);
    }
  }
}

export type Admission = {
  /** A valid schedule of every item that is not in `availableMins`. */
  pieces: Piece[];
  /** For each item that does not fit with those due before it, the minutes that do. */
  availableMins: Map<WorkItem, number>;
};

/** Schedules as many of `items`, which are in due order, as can meet their due times. */
export function admitItems(items: readonly WorkItem[], supply: Supply): Admission {
  const capacities = listCapacities(items, supply);
  const availableMins = new Map<WorkItem, number>();
  let spanMin = 0;
  const isWithinBound = (item: WorkItem, index: number): boolean =>
    spanMin + getMinimumSpan(item) <= (capacities[index] as number);

  // An item that does not fit even alone would only use up the search.
  const emptyPacking = new EarliestPacking(supply, []);
  const sumPieceMinutes = (pieces: Piece[]): number =>
    pieces.reduce((sum, { durationMin }) => sum + durationMin, 0);
  const isPossible = (item: WorkItem): boolean =>
    sumPieceMinutes(emptyPacking.findPieces(item)) === item.durationMin;
  const excessCount = items.filter((item, index) => {
    if (!isWithinBound(item, index)) return true;
    spanMin += getMinimumSpan(item);
    return false;
  }).length;
  if (excessCount === 0 && items.every(isPossible)) {
    const { pieces, leftovers } = searchPacking(items, supply, SEARCH_NODE_LIMIT);
    if (leftovers.length === 0) return { pieces, availableMins };
  }

  const admittedItems: WorkItem[] = [];
  let packing = new EarliestPacking(supply, []);
  let remainingNodeCount = excessCount > MAX_REPAIRED_EXCESS_COUNT ? 0 : SEARCH_NODE_LIMIT;
  spanMin = 0;
  items.forEach((item, index) => {
    const pieces = packing.findPieces(item);
    const availableMin = sumPieceMinutes(pieces);
    if (availableMin === item.durationMin) {
      packing.addPieces(pieces);
    } else {
      const nodeLimit = Math.min(remainingNodeCount, REPAIR_NODE_LIMIT);
      const repair =
        nodeLimit > 0 && isWithinBound(item, index) && isPossible(item)
          ? searchPacking([...admittedItems, item], supply, nodeLimit)
          : null;
      remainingNodeCount -= repair?.nodeCount ?? 0;
      if (repair?.leftovers.length !== 0) return void availableMins.set(item, availableMin);
      packing = new EarliestPacking(supply, repair.pieces);
    }
    admittedItems.push(item);
    spanMin += getMinimumSpan(item);
  });
  const latest = packLatest(admittedItems, supply, {});
  return { pieces: latest.leftovers.length === 0 ? latest.pieces : packing.pieces, availableMins };
}
