import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { durations, spacing } from '../styles/tokens';
import ToastCard from './ToastCard';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;
const ANIMATION_CONFIG = { type: 'timing', duration: durations.fade };

const TOAST_CONFIG = {
  card: ({ isVisible, hide, props }) =>
    isVisible && <ToastCard {...props} onDismiss={hide} />,
};

/** @param {{title: string, message?: string, isError?: boolean, actionLabel?: string, onAction?: () => void}} toast */
export function showToast(toast) {
  presentToast(toast);
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. '),
  );
}

export function hideToast() {
  Toast.hide();
}

function presentToast(toast) {
  Toast.show({
    props: toast,
    visibilityTime: toast.onAction ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}

/**
 * Shows toasts at the bottom edge of its parent. The focused Screen and each open sheet
 * mount one, which keeps a toast clear of footers, the tab bar, the keyboard and Modals.
 */
export default function ToastHost() {
  const visibleToast = useRef(null);

  // A toast outlives its screen or sheet: the next host takes it over.
  useEffect(
    () => () => {
      if (visibleToast.current) {
        presentToast(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      position="bottom"
      bottomOffset={spacing.md}
      avoidKeyboard={false}
      animationConfig={ANIMATION_CONFIG}
      onShow={({ props }) => {
        visibleToast.current = props;
      }}
      onHide={() => {
        visibleToast.current = null;
      }}
    />
  );
}
