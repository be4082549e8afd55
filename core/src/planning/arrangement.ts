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

/** From the earliest start to the latest end of any item. */
type StepRange = { firstStep: number; endStep: number };

type GroupMember = { itemIndex: number; latestStart: number };

/** Interchangeable items. Placing them by ascending `latestStart` loses no arrangement. */
type ItemGroup = {
  span: number;
  shortSpan: number | null;
  members: GroupMember[];
  placedCount: number;
  starts: readonly number[];
  /** The first allowed start at or after each step of the search's range; its end if there is none. */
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

function listNextStarts(starts: readonly number[], { firstStep, endStep }: StepRange): number[] {
  const nextStarts: number[] = [];
  for (const start of [...starts, endStep]) {
    while (firstStep + nextStarts.length <= start) nextStarts.push(start);
  }
  return nextStarts;
}

function groupItems(items: readonly ArrangementItem[], range: StepRange): ItemGroup[] {
  const membersByFirstItem = new Map<ArrangementItem, GroupMember[]>();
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
    const nextStarts = listNextStarts(starts, range);
    groups.push({ span, shortSpan, members, placedCount: 0, starts, nextStarts, stateWeight });
    stateWeight *= members.length + 1;
  });
  return groups;
}

/** For each step from `firstStep`, the number of steps at or after it that an item can occupy. */
function listCapacities(groups: readonly ItemGroup[], { firstStep, endStep }: StepRange): number[] {
  const capacities = new Array<number>(endStep - firstStep + 1).fill(0);
  for (const { starts, span } of groups) {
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
  const firstStep = Math.min(...items.map((item) => item.starts[0] as number));
  const endStep = Math.max(...items.map((item) => (item.starts.at(-1) as number) + item.span));
  const groups = groupItems(items, { firstStep, endStep });
  const capacities = listCapacities(groups, { firstStep, endStep });
  // A set of remaining items that does not fit from one step fits from no later step either.
  const failedStepsByState = new Map<number, number>();
  const starts = new Array<number>(items.length).fill(0);
  let nodeCount = 0;

  function getNextStart(group: ItemGroup, step: number, shortStep: number): number {
    return group.nextStarts[(group.shortSpan === null ? step : shortStep) - firstStep] as number;
  }

  /** The earliest end among the remaining items, or null if one of them can no longer start. */
  function findEarliestEnd(step: number, shortStep: number): number | null {
    let earliestEnd = endStep;
    for (const group of groups) {
      // An index past the end of an array would take the engine's slow path.
      if (group.placedCount === group.members.length) continue;
      const { latestStart } = group.members[group.placedCount] as GroupMember;
      const start = getNextStart(group, step, shortStep);
      if (start === endStep || start > latestStart) return null;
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
      if (group.placedCount === group.members.length) continue;
      const start = getNextStart(group, step, shortStep);
      // If another item fits wholly before this start, placing that one first is never worse.
      if (start >= earliestEnd) continue;
      const member = group.members[group.placedCount] as GroupMember;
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
