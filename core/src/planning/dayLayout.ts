import {
  BUFFER_MIN,
  generateSlots,
  SLOT_STEP_MIN,
  SLOT_STEP_MS,
} from '../availability/openSlots.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { type ArrangementItem, findArrangement } from './arrangement.ts';

const SEARCH_NODE_LIMIT = 5_000;
const LAYOUT_NODE_LIMIT = 15_000;
const MAX_SHORT_TASK_MIN = 30;

export type LayoutRequest = {
  durationMin: number;
  /** Requests with the same hours share one array, so that a refusal applies to all of them. */
  openIntervals: readonly Interval[];
  /** Epoch milliseconds; `Infinity` when there is no due time. */
  dueTime: number;
  isShort: boolean;
};

/** All values are in quarter-hour steps since the epoch. */
type Candidate = Omit<ArrangementItem, 'latestStart'> & { lastOnTimeStart: number };

type Placement<Value> = {
  value: Value;
  request: LayoutRequest;
  candidate: Candidate;
  start: number;
};

/** Short tasks may follow one another without a buffer. */
export function isShortTask(durationMin: number, isSplittable = false): boolean {
  return !isSplittable && durationMin <= MAX_SHORT_TASK_MIN;
}

function getSpanBefore({ span, shortSpan }: Candidate, next: Candidate): number {
  return next.shortSpan === null ? span : (shortSpan ?? span);
}

function isOnTime({ start, candidate }: Placement<unknown>): boolean {
  return start <= candidate.lastOnTimeStart;
}

function toArrangementItem(candidate: Candidate, mustBeOnTime: boolean): ArrangementItem {
  const { starts, span, shortSpan, lastOnTimeStart } = candidate;
  const lastStart = Math.max(...starts);
  return {
    starts,
    span,
    shortSpan,
    latestStart: mustBeOnTime ? Math.min(lastOnTimeStart, lastStart) : lastStart,
  };
}

/** The blocks of one day. An added item may move later on, but is never removed or made late. */
export class DayLayout<Value> {
  private placements: Placement<Value>[] = [];
  private readonly shortestRefusedMin = new Map<readonly Interval[], number>();
  private remainingNodeCount = LAYOUT_NODE_LIMIT;
  private isRearranged = false;

  /** Returns false, and changes nothing, if the item cannot be arranged with the earlier ones. */
  addItem(value: Value, request: LayoutRequest): boolean {
    const { durationMin, openIntervals, dueTime, isShort } = request;
    if (durationMin >= (this.shortestRefusedMin.get(openIntervals) ?? Infinity)) return false;
    const durationMs = durationMin * MINUTE_MS;
    const candidate = {
      starts: generateSlots(openIntervals, durationMin).map(({ start }) => start / SLOT_STEP_MS),
      span: Math.ceil((durationMin + BUFFER_MIN) / SLOT_STEP_MIN),
      shortSpan: isShort ? Math.ceil(durationMin / SLOT_STEP_MIN) : null,
      lastOnTimeStart: Math.floor((dueTime - durationMs) / SLOT_STEP_MS),
    };
    const start = this.allocateStart(candidate);
    if (start === undefined) {
      // A short task needs no buffer, so it may fit where another item of its length did not.
      if (isShort || !isShortTask(durationMin))
        this.shortestRefusedMin.set(openIntervals, durationMin);
      return false;
    }
    this.placements.push({ value, request, candidate, start });
    return true;
  }

  /** The added items in time order. */
  listBlocks(): (Value & Interval)[] {
    return this.placements
      .map(({ value, start, request }) => {
        const startTime = start * SLOT_STEP_MS;
        return { ...value, start: startTime, end: startTime + request.durationMin * MINUTE_MS };
      })
      .sort((first, second) => first.start - second.start);
  }

  /** Lays the items out again by ascending rank, unless that would drop one or make one late. */
  sortItems(getRank: (value: Value) => number): void {
    const sorted = [...this.placements].sort((a, b) => getRank(a.value) - getRank(b.value));
    if (sorted.every((placement, index) => placement === this.placements[index])) return;
    const layout = new DayLayout<Value>();
    const isEquivalent = sorted.every(
      (placement, index) =>
        layout.addItem(placement.value, placement.request) &&
        (!isOnTime(placement) || isOnTime(layout.placements[index] as Placement<Value>)),
    );
    if (isEquivalent) this.placements = layout.placements;
  }

  private allocateStart(candidate: Candidate): number | undefined {
    const [firstStart] = candidate.starts;
    if (firstStart === undefined) return undefined;
    const freeStart = candidate.starts.find((start) => this.isFree(start, candidate));
    // After a rearrangement, a late slot may be that rearrangement's doing, so it needs a search.
    if (freeStart !== undefined && (freeStart <= candidate.lastOnTimeStart || !this.isRearranged)) {
      return freeStart;
    }
    const onTimeStart =
      firstStart <= candidate.lastOnTimeStart &&
      candidate.lastOnTimeStart < Math.max(...candidate.starts)
        ? this.rearrangeWith(toArrangementItem(candidate, true))
        : undefined;
    return onTimeStart ?? freeStart ?? this.rearrangeWith(toArrangementItem(candidate, false));
  }

  private isFree(start: number, candidate: Candidate): boolean {
    return this.placements.every(
      (other) =>
        start + getSpanBefore(candidate, other.candidate) <= other.start ||
        other.start + getSpanBefore(other.candidate, candidate) <= start,
    );
  }

  /** Moves the placed items so that `newItem` fits, and returns its start. */
  private rearrangeWith(newItem: ArrangementItem): number | undefined {
    if (this.remainingNodeCount === 0) return undefined;
    const placedItems = this.placements.map((placement) =>
      toArrangementItem(placement.candidate, isOnTime(placement)),
    );
    const nodeLimit = Math.min(SEARCH_NODE_LIMIT, this.remainingNodeCount);
    const { starts, nodeCount } = findArrangement([...placedItems, newItem], nodeLimit);
    this.remainingNodeCount -= nodeCount;
    if (!starts) return undefined;
    this.isRearranged = true;
    this.placements.forEach((placement, index) => {
      placement.start = starts[index] ?? placement.start;
    });
    return starts[placedItems.length];
  }
}
