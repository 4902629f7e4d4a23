import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';
import { useServices } from './useServices';

/**
 * Returns the handler of a Retry button. A query stays paused while offline, so the
 * handler reads the network status again and reports when nothing has changed.
 */
export function useConnectionRetry(onRetry) {
  const { t } = useTranslation('common');
  const { network } = useServices();

  return async function retryConnection() {
    await network.refreshStatus();
    if (network.getIsOnline()) {
      onRetry();
    } else {
      showToast({
        isError: true,
        title: t('stillOffline.title'),
        message: t('stillOffline.message'),
      });
    }
  };
}
