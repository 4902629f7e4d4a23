/**
 * Delivers notification presses to one listener. A press that precedes the listener
 * is kept for it. A launching press is reported twice by the OS and delivered once.
 */
export function createPressBuffer() {
  const pressedIds = new Set();
  let listener = null;
  let pendingNotification = null;

  function flushPress() {
    if (listener && pendingNotification) {
      const notification = pendingNotification;
      pendingNotification = null;
      listener(notification);
    }
  }

  return {
    addPress(notification) {
      if (!pressedIds.has(notification.id)) {
        pressedIds.add(notification.id);
        pendingNotification = notification;
        flushPress();
      }
    },
    subscribe(nextListener) {
      listener = nextListener;
      // Deferred, because the navigator mounts in the same commit as the subscriber.
      Promise.resolve().then(flushPress);
      return () => {
        listener = null;
      };
    },
  };
}
