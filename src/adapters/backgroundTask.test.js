import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a task that resolves to %s reports %s', async (isSuccessful, expectedResult) => {
  backgroundTask.define(async () => isSuccessful);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await expect(runTask()).resolves.toBe(BackgroundTask.BackgroundTaskResult[expectedResult]);
});

test('registers the defined task with an interval in minutes', async () => {
  backgroundTask.define(jest.fn());
  const [taskName] = TaskManager.defineTask.mock.lastCall;

  await backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('unregisters the task', async () => {
  await backgroundTask.unregister();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('schedule-poll');
});
