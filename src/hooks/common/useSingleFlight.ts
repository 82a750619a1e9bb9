import { useRef, useState } from 'react';

/** Wraps `operation` so that calls made while it runs, such as a double tap, are ignored. */
export function useSingleFlight<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => Promise<void>, isRunning: boolean] {
  // State changes only at the next render, which is too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runOperation(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await operation(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runOperation, isRunning];
}
