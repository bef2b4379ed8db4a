import type { BackgroundTasks } from '@/services/background-tasks';

export interface FakeBackgroundTasks extends BackgroundTasks {
  /** Runs each registered task, as the system does while the app is closed. */
  runRegisteredTasks: () => Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  const tasksByName = new Map<string, () => Promise<void>>();
  const registeredNames = new Set<string>();
  return {
    define(name, task) {
      tasksByName.set(name, task);
    },
    async register(name) {
      registeredNames.add(name);
    },
    async unregister(name) {
      registeredNames.delete(name);
    },
    async runRegisteredTasks() {
      for (const name of registeredNames) await tasksByName.get(name)?.();
    },
  };
}
