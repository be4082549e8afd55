export type TapPoint = { x: number; y: number };

type Press = { source: object; point: TapPoint };

/** The platforms' double-tap timeouts are 300 to 350 ms. */
const DOUBLE_TAP_TIMEOUT_MS = 350;

let recentPress: Press | null = null;
let pressCount = 0;
let shieldPoint: TapPoint | null = null;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setShieldPoint(point: TapPoint | null): void {
  shieldPoint = point;
  listeners.forEach((listener) => listener());
}

function restartExpiryTimer(): void {
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => {
    recentPress = null;
    setShieldPoint(null);
  }, DOUBLE_TAP_TIMEOUT_MS);
}

/** `source` identifies the pressed control. `point` is in page coordinates. */
export function recordPress(source: object, point: TapPoint): void {
  recentPress = { source, point };
  pressCount += 1;
  restartExpiryTimer();
}

/** The number of presses since launch. */
export function getPressCount(): number {
  return pressCount;
}

/**
 * Absorbs a second tap at the point of the recent press, where another control may be by now.
 * With `source`, it does so only if that control was the one pressed.
 */
export function shieldRecentPress(source?: object): void {
  if (!recentPress || (source && source !== recentPress.source)) return;
  setShieldPoint(recentPress.point);
  recentPress = null;
  restartExpiryTimer();
}

export function getShieldPoint(): TapPoint | null {
  return shieldPoint;
}

export function subscribeToShield(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
