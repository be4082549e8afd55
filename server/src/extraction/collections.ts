export function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1] ?? 0;
}

export function countWhere<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return values.reduce((count, value) => count + Number(predicate(value)), 0);
}

/** Returns the first value that has the highest score. */
export function findMaxBy<T>(values: readonly T[], getScore: (value: T) => number): T | undefined {
  let best: { value: T; score: number } | undefined;
  for (const value of values) {
    const score = getScore(value);
    if (!best || score > best.score) best = { value, score };
  }
  return best?.value;
}

export function groupBy<T, Key>(values: readonly T[], getKey: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Splits `values` into consecutive runs. `run` is the run that ends with `previous`. */
export function splitRuns<T>(
  values: readonly T[],
  startsRun: (value: T, previous: T, run: readonly [T, ...T[]]) => boolean,
): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const value of values) {
    const run = runs.at(-1);
    if (run && !startsRun(value, run.at(-1) ?? run[0], run)) run.push(value);
    else runs.push([value]);
  }
  return runs;
}
