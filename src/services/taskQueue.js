import { reportError } from './errorReporting';

/**
 * Returns a function that runs async tasks one at a time, in order. It resolves when its task has
 * ended. A failure is reported, and never stops a later task.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    lastTask = lastTask.then(() => task()).catch(reportError);
    return lastTask;
  };
}
