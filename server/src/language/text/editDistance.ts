/** The insertions, deletions, substitutions and adjacent swaps that turn `source` into `target`. */
function getEditDistance(source: string, target: string): number {
  let earlierRow: number[] = [];
  let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index);
  for (let row = 1; row <= source.length; row += 1) {
    const currentRow = [row];
    for (let column = 1; column <= target.length; column += 1) {
      const isSwap =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      currentRow[column] = Math.min(
        (previousRow[column] ?? Infinity) + 1,
        (currentRow[column - 1] ?? Infinity) + 1,
        (previousRow[column - 1] ?? Infinity) + Number(source[row - 1] !== target[column - 1]),
        isSwap ? (earlierRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    [earlierRow, previousRow] = [previousRow, currentRow];
  }
  return previousRow[target.length] ?? 0;
}

export function isWithinEditDistance(source: string, target: string, maxDistance: number): boolean {
  return (
    Math.abs(source.length - target.length) <= maxDistance &&
    getEditDistance(source, target) <= maxDistance
  );
}
