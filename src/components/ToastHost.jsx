import { useEffect, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { durations, spacing } from '../styles/tokens';
import ToastCard from './ToastCard';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;
const ANIMATION_CONFIG = { type: 'timing', duration: durations.fade };

const TOAST_CONFIG = {
  card: ({ isVisible, props }) =>
    isVisible && <ToastCard {...props} onDismiss={hideToast} />,
};

// The state setter of each mounted host, the topmost last.
const hostSetters = [];
let activeToast = null;

/** @param {{title: string, message?: string, isError?: boolean, actionLabel?: string, onAction?: () => void}} toast */
export function showToast(toast) {
  const visibilityMs = toast.onAction
    ? VISIBILITY_WITH_ACTION_MS
    : VISIBILITY_MS;
  showInTopmostHost({ ...toast, expiresAt: Date.now() + visibilityMs });
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. '),
  );
}

export function hideToast() {
  activeToast?.setToast(null);
  activeToast = null;
}

function showInTopmostHost(toast) {
  hideToast();
  const setToast = hostSetters.at(-1);
  if (setToast) {
    activeToast = { toast, setToast };
    setToast(toast);
  }
}

function moveActiveToast() {
  if (activeToast) {
    showInTopmostHost(activeToast.toast);
  }
}

/**
 * Shows toasts at the bottom edge of its parent. The focused Screen and each
 * open sheet mount one, which keeps a toast clear of footers, the tab bar, the
 * keyboard and Modals. A visible toast follows the topmost host.
 */
export default function ToastHost() {
  const [toast, setToast] = useState(null);

  // A layout effect, so that the next screen's host is listed before a move.
  useLayoutEffect(() => {
    hostSetters.push(setToast);
    return () => {
      hostSetters.splice(hostSetters.indexOf(setToast), 1);
    };
  }, []);

  useEffect(() => {
    moveActiveToast();
    return moveActiveToast;
  }, []);

  useEffect(() => {
    if (toast) {
      Toast.show({
        props: toast,
        visibilityTime: toast.expiresAt - Date.now(),
      });
    }
  }, [toast]);

  // One Toast at a time: among several, the library uses the last to render.
  if (!toast) {
    return null;
  }
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      position="bottom"
      bottomOffset={spacing.md}
      avoidKeyboard={false}
      animationConfig={ANIMATION_CONFIG}
      onHide={hideToast}
    />
  );
}
