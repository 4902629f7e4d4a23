import { openEventStream } from '../api/eventStream';
import { createLiveUpdater } from './liveUpdater';

const POLL_INTERVAL_MS = 30_000;

/** Follows the event stream, and polls while it is down. Returns the function that stops both. */
export function startLiveUpdates(services, queryClient) {
  const { appState } = services;
  const updater = createLiveUpdater(queryClient);
  let isConnected = false;
  let closeStream = null;

  function reopenStream() {
    closeStream?.();
    isConnected = false;
    closeStream = openEventStream(services, {
      onEvent(event) {
        isConnected = true;
        updater.handleEvent(event);
      },
      onDisconnect() {
        isConnected = false;
      },
    });
  }

  function pollIfDisconnected() {
    if (!isConnected && appState.getIsForeground()) {
      updater.scheduleFullRefetch();
    }
  }

  reopenStream();
  const pollIntervalId = setInterval(pollIfDisconnected, POLL_INTERVAL_MS);
  // The OS drops a suspended app's socket without a close event.
  const unsubscribeFromAppState = appState.subscribe(isForeground => {
    if (isForeground) {
      reopenStream();
    }
  });

  return function stopLiveUpdates() {
    unsubscribeFromAppState();
    clearInterval(pollIntervalId);
    closeStream();
    updater.cancelRefetches();
  };
}
