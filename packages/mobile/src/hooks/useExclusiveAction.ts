import { useRef, useState } from 'react';

export interface ExclusiveAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps `action` so that a second tap is ignored while the first is still running. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
): ExclusiveAction<Arguments> {
  // State changes only at the next render, which is too late for a fast second tap.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }
  return { run, isRunning };
}
