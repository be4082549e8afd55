let isPressSuppressed = false;

/** Call when a drag ends: releasing a mouse also clicks the control on which the drag began. */
export function suppressPress(): void {
  isPressSuppressed = true;
  setTimeout(() => {
    isPressSuppressed = false;
  });
}

/** Wraps `onPress` so that it ignores the click that ends a drag. */
export function guardPress<Args extends unknown[]>(
  onPress: (...args: Args) => void,
): (...args: Args) => void {
  return (...args) => {
    if (!isPressSuppressed) onPress(...args);
  };
}
