/** Runs a time-sliced `task` synchronously and returns its result. */
export function runToCompletion(task) {
  let iteration = task.next();
  while (!iteration.done) iteration = task.next();
  return iteration.value;
}
