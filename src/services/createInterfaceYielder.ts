const TIME_SLICE_MS = 12;

/**
 * Creates a function that a long computation awaits, so that the interface can draw and receive taps.
 * It waits only once per time slice, because a timer costs a whole frame on Android.
 */
export function createInterfaceYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = performance.now();
  };
}
