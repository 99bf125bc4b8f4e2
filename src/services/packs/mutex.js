/** Returns `runExclusively(task)`, which starts each task after the previous one has settled. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusively(task) {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
