import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import OfflineBar from './OfflineBar';

/**
 * Warns that the data of `query` is from the cache, while offline or after a
 * failed refetch.
 */
export default function SavedDataBar({ query }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (query.data === undefined || (isOnline && !query.isRefetchError)) {
    return null;
  }
  return (
    <OfflineBar
      message={isOnline ? t('refreshFailed') : undefined}
      onRetry={query.refetch}
    />
  );
}
