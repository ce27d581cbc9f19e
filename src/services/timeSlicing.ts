/** A long computation that can be suspended at every `yield`. */
export type Task<Result> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 30;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Runs `task` in short slices, so that input and rendering are not blocked.
 * Resolves to undefined if `signal` aborts first.
 */
export async function runTimeSliced<Result>(task: Task<Result>, signal?: AbortSignal) {
  while (true) {
    await yieldToEventLoop();
    if (signal?.aborted) return undefined;

    const deadline = performance.now() + SLICE_DURATION_MS;
    do {
      const iteration = task.next();
      if (iteration.done) return iteration.value;
    } while (performance.now() < deadline);
  }
}
