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

export type LayoutRequest = {
  durationMin: number;
  /** Requests with the same hours share one array, so that a refusal applies to all of them. */
  openIntervals: readonly Interval[];
  /** Epoch milliseconds; `Infinity` when there is no due time. */
  dueTime: number;
};

/** `starts`, `span` and `lastOnTimeStart` are in quarter-hour steps since the epoch. */
type Candidate = { starts: readonly number[]; span: number; lastOnTimeStart: number };

type Placement<Value> = { value: Value; candidate: Candidate; durationMs: number; start: number };

function toArrangementItem(candidate: Candidate, mustBeOnTime: boolean): ArrangementItem {
  const { starts, span, lastOnTimeStart } = candidate;
  const lastStart = Math.max(...starts);
  return {
    starts,
    span,
    latestStart: mustBeOnTime ? Math.min(lastOnTimeStart, lastStart) : lastStart,
  };
}

/** The blocks of one day. An added item may move later on, but is never removed or made late. */
export class DayLayout<Value> {
  private readonly placements: Placement<Value>[] = [];
  private readonly shortestRefusedMin = new Map<readonly Interval[], number>();
  private remainingNodeCount = LAYOUT_NODE_LIMIT;
  private isRearranged = false;

  /** Returns false, and changes nothing, if the item cannot be arranged with the earlier ones. */
  addItem(value: Value, { durationMin, openIntervals, dueTime }: LayoutRequest): boolean {
    if (durationMin >= (this.shortestRefusedMin.get(openIntervals) ?? Infinity)) return false;
    const durationMs = durationMin * MINUTE_MS;
    const candidate = {
      starts: generateSlots(openIntervals, durationMin).map(({ start }) => start / SLOT_STEP_MS),
      span: Math.ceil((durationMin + BUFFER_MIN) / SLOT_STEP_MIN),
      lastOnTimeStart: Math.floor((dueTime - durationMs) / SLOT_STEP_MS),
    };
    const start = this.allocateStart(candidate);
    if (start === undefined) {
      this.shortestRefusedMin.set(openIntervals, durationMin);
      return false;
    }
    this.placements.push({ value, candidate, durationMs, start });
    return true;
  }

  /** The added items in time order. */
  listBlocks(): (Value & Interval)[] {
    return this.placements
      .map(({ value, start, durationMs }) => {
        const startTime = start * SLOT_STEP_MS;
        return { ...value, start: startTime, end: startTime + durationMs };
      })
      .sort((first, second) => first.start - second.start);
  }

  private allocateStart(candidate: Candidate): number | undefined {
    const [firstStart] = candidate.starts;
    if (firstStart === undefined) return undefined;
    const freeStart = candidate.starts.find((start) => this.isFree(start, candidate.span));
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

  private isFree(start: number, span: number): boolean {
    return this.placements.every(
      (other) => start + span <= other.start || other.start + other.candidate.span <= start,
    );
  }

  /** Moves the placed items so that `newItem` fits, and returns its start. */
  private rearrangeWith(newItem: ArrangementItem): number | undefined {
    if (this.remainingNodeCount === 0) return undefined;
    const placedItems = this.placements.map(({ candidate, start }) =>
      toArrangementItem(candidate, start <= candidate.lastOnTimeStart),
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
