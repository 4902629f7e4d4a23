import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';

/**
 * Returns `showFailureToast(error, {onRetry, title, message})`. A refusal shows
 * the server's message. Any other failure shows `title` and `message`, which
 * have defaults, and offers `onRetry`. A cancelled request shows nothing.
 */
export function useFailureToast() {
  const { t } = useTranslation('errors');

  return useCallback(
    (error, { onRetry, title, message } = {}) => {
      if (error.isCancelled) {
        return;
      }
      if (error.isRefusal) {
        showToast({ isError: true, title: error.message });
        return;
      }
      const cause = error.status === 0 ? 'connection' : 'unexpected';
      showToast({
        isError: true,
        title: title ?? t(`${cause}.title`),
        message: message ?? t(`${cause}.message`),
        actionLabel: onRetry && t('common:retry'),
        onAction: onRetry,
      });
    },
    [t],
  );
}
