const INTERVAL_MS = 250;

/** Drops the calls that closely follow another, so that showing progress does not slow the work. */
export function throttleCalls<Value>(listener: (value: Value) => void): (value: Value) => void {
  let isPaused = false;
  return (value) => {
    if (isPaused) return;
    isPaused = true;
    setTimeout(() => (isPaused = false), INTERVAL_MS);
    listener(value);
  };
}
