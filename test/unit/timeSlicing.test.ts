import { runTimeSliced } from '../../src/services/timeSlicing';

test('a timer can run while a task is in progress', async () => {
  function* waitForTimer() {
    let hasTimerFired = false;
    setTimeout(() => (hasTimerFired = true));
    while (!hasTimerFired) yield;
    return 'completed';
  }
  expect(await runTimeSliced(waitForTimer())).toBe('completed');
});

test('an aborted task resolves to undefined', async () => {
  const controller = new AbortController();
  function* runForever() {
    controller.abort();
    while (true) yield;
  }
  expect(await runTimeSliced(runForever(), controller.signal)).toBeUndefined();
});
