import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
const AT_MOST_EVERY_MIN = 15;

/** Call it as the app's code loads, since the phone runs the task with no screen. The phone decides when. */
export function catchUpInBackground(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where it is refused, as in Expo Go, the app catches up when it is opened.
  registerTaskAsync(TASK, { minimumInterval: AT_MOST_EVERY_MIN }).catch(
    () => undefined,
  );
}
