import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/** The shortest interval that Android allows. The system decides when a task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundTasks {
  /** Must be called at module scope, since the system starts the app without rendering it. */
  define: (name: string, task: () => Promise<void>) => void;
  register: (name: string) => Promise<void>;
  unregister: (name: string) => Promise<void>;
}

export const deviceBackgroundTasks: BackgroundTasks = {
  define(name, task) {
    TaskManager.defineTask(name, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  register: (name) =>
    BackgroundTask.registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: (name) => BackgroundTask.unregisterTaskAsync(name),
};
