/** `min` takes precedence when it exceeds `max`. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
