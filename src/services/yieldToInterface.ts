/** Lets the interface draw and receive taps in the middle of a long computation. */
export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
