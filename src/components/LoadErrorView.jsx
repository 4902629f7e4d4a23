import { useTranslation } from 'react-i18next';

import { useConnectionRetry } from '../hooks/useConnectionRetry';
import ActionButton from './ActionButton';
import EmptyListView from './EmptyListView';
import ConnectionIllustration from './illustrations/ConnectionIllustration';

export default function LoadErrorView({ error, isOffline = false, onRetry }) {
  const { t } = useTranslation('common');
  const retryConnection = useConnectionRetry(onRetry);
  const errorMessage = error?.isRefusal
    ? error.message
    : t('loadError.message');

  return (
    <EmptyListView
      illustration={<ConnectionIllustration />}
      title={isOffline ? t('loadError.offlineTitle') : t('loadError.title')}
      message={isOffline ? t('loadError.offlineMessage') : errorMessage}
    >
      <ActionButton
        label={t('loadError.action')}
        icon="refresh"
        onPress={retryConnection}
      />
    </EmptyListView>
  );
}
