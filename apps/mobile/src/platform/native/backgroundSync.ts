import { logError } from "@faunaday/shared/logging/logger";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "faunaday-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export function defineBackgroundSync(syncQueues: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await syncQueues();
    return BackgroundTaskResult.Success;
  });
  // If registration fails, the queues are still flushed when the app enters the foreground.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => logError(`Registering taskName=${TASK_NAME} failed`, error),
  );
}
