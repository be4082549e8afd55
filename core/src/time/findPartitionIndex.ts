/**
 * Binary search for the first index at which `isBefore` is false, or `values.length` if none is.
 * Every value for which `isBefore` is true must precede the others.
 */
export function findPartitionIndex<Value>(
  values: readonly Value[],
  isBefore: (value: Value, index: number) => boolean,
): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(values[middle] as Value, middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
