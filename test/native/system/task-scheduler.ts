const EVENT_NAME = 'TaskManager.executeTask';
const STATUS = { restricted: 1, available: 2 };
const RESULTS = { 1: 'success', 2: 'failed' };

/** The native halves of expo-task-manager and expo-background-task. */
export class TaskScheduler {
  status = 'available';
  registered = new Map();

  /** Runs the registered task, and resolves with what it reports. */
  run() {
    const [taskName] = this.registered.keys();
    return new Promise((resolve) => {
      this.onFinished = resolve;
      this.manager.emit(EVENT_NAME, { data: {}, error: null, executionInfo: { eventId: '1', taskName } });
    });
  }

  modules(NativeModule) {
    this.manager = Object.assign(new NativeModule(), {
      EVENT_NAME,
      isTaskRegisteredAsync: async (name) => this.registered.has(name),
      notifyTaskFinishedAsync: async (_name, { result }) => this.onFinished(RESULTS[result]),
    });
    return {
      ExpoTaskManager: this.manager,
      ExpoBackgroundTask: {
        getStatusAsync: async () => STATUS[this.status],
        registerTaskAsync: async (name, options) => void this.registered.set(name, options),
      },
    };
  }
}
