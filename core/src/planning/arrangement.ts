/** An item to arrange. All values are in quarter-hour steps. */
export type ArrangementItem = {
  /** The starts that hours and busy time allow, ascending and not empty. */
  starts: readonly number[];
  /** The distance from the item's start to the earliest start of the next item. */
  span: number;
  /** For a short task, the distance to the next short task; otherwise null. */
  shortSpan: number | null;
  latestStart: number;
};

export type SearchResult = {
  /** One start for each item, or null if none was found within the node limit. */
  starts: number[] | null;
  nodeCount: number;
};

/** Interchangeable items. Placing them by ascending `latestStart` loses no arrangement. */
type ItemGroup = {
  span: number;
  shortSpan: number | null;
  members: { itemIndex: number; latestStart: number }[];
  placedCount: number;
  /** The first allowed start at or after each step, indexed from the search's first step. */
  nextStarts: number[];
  /** The weight of `placedCount` in the mixed-radix number that identifies a search state. */
  stateWeight: number;
};

function areInterchangeable(first: ArrangementItem, second: ArrangementItem): boolean {
  return (
    first.span === second.span &&
    first.shortSpan === second.shortSpan &&
    first.starts.length === second.starts.length &&
    first.starts.every((start, index) => start === second.starts[index])
  );
}

function listNextStarts(starts: readonly number[], firstStep: number): number[] {
  const nextStarts: number[] = [];
  for (const start of starts) {
    while (firstStep + nextStarts.length <= start) nextStarts.push(start);
  }
  return nextStarts;
}

function groupItems(items: readonly ArrangementItem[], firstStep: number): ItemGroup[] {
  const membersByFirstItem = new Map<ArrangementItem, ItemGroup['members']>();
  items.forEach((item, itemIndex) => {
    const firstItem = items.find((other) => areInterchangeable(other, item)) ?? item;
    const members = membersByFirstItem.get(firstItem) ?? [];
    members.push({ itemIndex, latestStart: item.latestStart });
    membersByFirstItem.set(firstItem, members);
  });

  const groups: ItemGroup[] = [];
  let stateWeight = 1;
  membersByFirstItem.forEach((members, { starts, span, shortSpan }) => {
    members.sort((a, b) => a.latestStart - b.latestStart || a.itemIndex - b.itemIndex);
    const nextStarts = listNextStarts(starts, firstStep);
    groups.push({ span, shortSpan, members, placedCount: 0, nextStarts, stateWeight });
    stateWeight *= members.length + 1;
  });
  return groups;
}

/** For each step from `firstStep`, the number of steps at or after it that an item can occupy. */
function listCapacities(items: readonly ArrangementItem[], firstStep: number): number[] {
  const endStep = Math.max(...items.map(({ starts, span }) => Math.max(...starts) + span));
  const capacities = new Array<number>(endStep - firstStep).fill(0);
  for (const { starts, span } of items) {
    for (const start of starts) {
      for (let step = start; step < start + span; step += 1) capacities[step - firstStep] = 1;
    }
  }
  for (let index = capacities.length - 2; index >= 0; index -= 1) {
    capacities[index] = (capacities[index] ?? 0) + (capacities[index + 1] ?? 0);
  }
  return capacities;
}

/**
 * Depth-first search for non-overlapping starts of all `items`. It fills the day from left to
 * right and tries earlier items first. The search is exhaustive unless it reaches `nodeLimit`.
 */
export function findArrangement(
  items: readonly ArrangementItem[],
  nodeLimit: number,
): SearchResult {
  const firstStep = Math.min(...items.map((item) => Math.min(...item.starts)));
  const groups = groupItems(items, firstStep);
  const capacities = listCapacities(items, firstStep);
  // A set of remaining items that does not fit from one step fits from no later step either.
  const failedStepsByState = new Map<number, number>();
  const starts = new Array<number>(items.length).fill(0);
  let nodeCount = 0;

  function getNextStart(group: ItemGroup, step: number, shortStep: number): number | undefined {
    return group.nextStarts[(group.shortSpan === null ? step : shortStep) - firstStep];
  }

  /** The earliest end among the remaining items, or null if one of them can no longer start. */
  function findEarliestEnd(step: number, shortStep: number): number | null {
    let earliestEnd = Infinity;
    for (const group of groups) {
      const member = group.members[group.placedCount];
      if (!member) continue;
      const start = getNextStart(group, step, shortStep);
      if (start === undefined || start > member.latestStart) return null;
      earliestEnd = Math.min(earliestEnd, start + group.span);
    }
    return earliestEnd;
  }

  /** A short task may start from `shortStep`, which is `step` or one less. */
  function placeRemaining(
    step: number,
    shortStep: number,
    remainingSpan: number,
    state: number,
  ): boolean {
    if (remainingSpan === 0) return true;
    if (remainingSpan > (capacities[shortStep - firstStep] ?? 0) || nodeCount >= nodeLimit)
      return false;
    if ((failedStepsByState.get(state) ?? Infinity) <= step + shortStep) return false;
    nodeCount += 1;
    failedStepsByState.set(state, step + shortStep);
    const earliestEnd = findEarliestEnd(step, shortStep);
    if (earliestEnd === null) return false;

    for (const group of groups) {
      const member = group.members[group.placedCount];
      const start = getNextStart(group, step, shortStep);
      // If another item fits wholly before this start, placing that one first is never worse.
      if (!member || start === undefined || start >= earliestEnd) continue;
      const { span, stateWeight } = group;
      const leastSpan = group.shortSpan ?? span;
      starts[member.itemIndex] = start;
      group.placedCount += 1;
      if (
        placeRemaining(
          start + span,
          start + leastSpan,
          remainingSpan - leastSpan,
          state + stateWeight,
        )
      )
        return true;
      group.placedCount -= 1;
    }
    return false;
  }

  const totalSpan = items.reduce((sum, { span, shortSpan }) => sum + (shortSpan ?? span), 0);
  const isFound = placeRemaining(firstStep, firstStep, totalSpan, 0);
  return { starts: isFound ? starts : null, nodeCount };
}
