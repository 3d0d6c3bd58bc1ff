import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'catkin-refresh';
/** Only a lower bound: the system decides when the task runs, if ever. */
const MIN_INTERVAL_MINUTES = 180;

/** Call it as the entry file loads: the system drops a task that fires while undefined. */
export function refreshInBackground(refresh: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(console.warn);
}
