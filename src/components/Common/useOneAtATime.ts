import { useRef, useState } from 'react';

/** Ignores a second tap while the work of the first is still going on. */
export function useOneAtATime() {
  // State alone would let through two taps that land before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(task: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy] as const;
}
