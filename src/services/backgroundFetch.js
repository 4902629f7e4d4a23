// The shortest interval that Android and iOS allow.
const FETCH_INTERVAL_MINUTES = 15;

/**
 * Runs `task` periodically between `start()` and `stop()`, on Android also after the
 * app is closed. `BackgroundFetch` is the react-native-background-fetch module.
 */
export function createBackgroundFetch(BackgroundFetch, task) {
  function finishTask(taskId) {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId) {
    // The next interval is the retry. The OS throttles a task that never finishes.
    await task().catch(() => {});
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  return {
    start() {
      const config = {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      };
      // iOS rejects when the user has turned Background App Refresh off.
      BackgroundFetch.configure(config, runTask, finishTask).catch(() => {});
    },
    stop: () => BackgroundFetch.stop(),
  };
}
