function getStepMin(durationMin: number): number {
  if (durationMin < 60) return 5;
  return durationMin < 240 ? 15 : 30;
}

/** The next round duration, in minutes, above (`direction` 1) or below (-1) `durationMin`. */
export function stepDuration(durationMin: number, direction: -1 | 1): number {
  if (direction === 1) {
    const stepMin = getStepMin(durationMin);
    return (Math.floor(durationMin / stepMin) + 1) * stepMin;
  }
  const stepMin = getStepMin(durationMin - 1);
  return (Math.ceil(durationMin / stepMin) - 1) * stepMin;
}
