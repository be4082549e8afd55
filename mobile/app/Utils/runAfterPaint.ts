/** Runs `callback` once the current tap's frame is painted. Frames stop in the background. */
export function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}
