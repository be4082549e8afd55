import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { isShortTask } from './dayLayout.ts';
import { type Gap, type Piece, roundUpToStep, type WorkItem } from './gapFilling.ts';
import { admitItems, type Packing, packLatest, type Supply } from './packing.ts';

export const FORECAST_DAY_COUNT = 60;

const MIN_GAP_MIN = 5;

export type ForecastDay = {
  /** When the day ends. A day off serves only the tasks that are due by then. */
  end: number;
  isWorkDay: boolean;
  /** The open working time. */
  openIntervals: readonly Interval[];
  /** `openIntervals` less the time for lunch. */
  relaxedIntervals: readonly Interval[];
  taskCapMin: number;
};

export type ForecastTask = {
  id: string;
  remainingMin: number;
  earliestTime: number;
  dueTime: number;
  isSplittable: boolean;
};

export type TaskSession = Interval & { taskId: string; dayIndex: number };

export type Forecast = {
  /** The latest schedule that was found for the tasks that can be on time. */
  sessions: TaskSession[];
  /**
   * By task id, the minutes that the first day must hold for the later days to need no lunch time,
   * day off or overlong session. It is at least the first day's part of `sessions`.
   */
  firstDayMins: Map<string, number>;
  /** For each task that cannot be on time, the minutes that are free for it before it is due. */
  availableMins: Map<string, number>;
};

function toSupply(days: readonly ForecastDay[], isRelaxed: boolean): Supply {
  const gaps: Gap[] = [];
  days.forEach((day, dayIndex) => {
    if (isRelaxed && !day.isWorkDay) return;
    const latestDue = day.isWorkDay ? Infinity : day.end / MINUTE_MS;
    for (const interval of isRelaxed ? day.relaxedIntervals : day.openIntervals) {
      const start = roundUpToStep(interval.start / MINUTE_MS);
      const end = Math.floor(interval.end / MINUTE_MS);
      if (end - start >= MIN_GAP_MIN) gaps.push({ start, end, dayIndex, latestDue });
    }
  });
  return { gaps, capMins: days.map(({ taskCapMin }) => Math.max(0, taskCapMin)) };
}

function toWorkItem(task: ForecastTask): WorkItem {
  const { id, remainingMin: durationMin, isSplittable } = task;
  return {
    id,
    durationMin,
    earliestStart: Math.floor(task.earliestTime / MINUTE_MS),
    due: Math.floor(task.dueTime / MINUTE_MS),
    isSplittable,
    isShort: isShortTask(durationMin, isSplittable),
  };
}

function sumFirstDayMinutes(pieces: readonly Piece[]): Map<string, number> {
  const minutes = new Map<string, number>();
  for (const { item, gap, durationMin } of pieces) {
    if (gap.dayIndex === 0) minutes.set(item.id, (minutes.get(item.id) ?? 0) + durationMin);
  }
  return minutes;
}

function computeFirstDayMins(target: Packing, pieces: readonly Piece[]): Map<string, number> {
  const firstDayMins = sumFirstDayMinutes(target.pieces);
  for (const { item, remainingMin } of target.leftovers) {
    firstDayMins.set(item.id, (firstDayMins.get(item.id) ?? 0) + remainingMin);
  }
  sumFirstDayMinutes(pieces).forEach((minutes, id) => {
    firstDayMins.set(id, Math.max(minutes, firstDayMins.get(id) ?? 0));
  });
  return firstDayMins;
}

function exceedsSupply(items: readonly WorkItem[], { gaps }: Supply): boolean {
  const workMin = items.reduce((sum, { durationMin }) => sum + durationMin, 0);
  return workMin > gaps.reduce((sum, { start, end }) => sum + end - start, 0);
}

/**
 * Fits `tasks`, which are in due order and due within `days`, around the known calendar. It is
 * deterministic, and its searches have node limits.
 */
export function forecastWork(
  days: readonly ForecastDay[],
  tasks: readonly ForecastTask[],
): Forecast {
  const items = tasks.map(toWorkItem);
  const relaxedSupply = toSupply(days, true);
  const packRelaxed = (packedItems: readonly WorkItem[]): Packing =>
    packLatest(packedItems, relaxedSupply, { isRelaxed: true });
  const relaxed = exceedsSupply(items, relaxedSupply) ? null : packRelaxed(items);
  const { pieces, availableMins } =
    relaxed?.leftovers.length === 0
      ? { pieces: relaxed.pieces, availableMins: new Map<WorkItem, number>() }
      : admitItems(items, toSupply(days, false));

  let firstDayMins: Map<string, number> | undefined;
  // A task that is late either way must not push the work of the others into the first day.
  const packTarget = (): Packing =>
    relaxed && availableMins.size === 0
      ? relaxed
      : packRelaxed(items.filter((item) => !availableMins.has(item)));

  return {
    sessions: pieces.map(({ item, gap, start, durationMin }) => ({
      taskId: item.id,
      dayIndex: gap.dayIndex,
      start: start * MINUTE_MS,
      end: (start + durationMin) * MINUTE_MS,
    })),
    // Only a draft reads this, and it can take another packing.
    get firstDayMins() {
      return (firstDayMins ??= computeFirstDayMins(packTarget(), pieces));
    },
    availableMins: new Map([...availableMins].map(([{ id }, minutes]) => [id, minutes])),
  };
}
