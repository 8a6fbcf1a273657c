import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

// The system stores this name, so a task registered by an earlier release must still find it.
const TASK_NAME = 'schedule-poll';
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /**
   * Must run while the entry is evaluated: the system unregisters a task that is not defined.
   * `runTask` resolves to whether it succeeded.
   */
  define(runTask) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK_NAME, async () => ((await runTask()) ? Success : Failed));
  },

  // Both calls do nothing when the task is in that state already.
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
