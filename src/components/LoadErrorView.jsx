import { useTranslation } from 'react-i18next';

import { useConnectionRetry } from '../hooks/useConnectionRetry';
import ActionButton from './ActionButton';
import Banner from './Banner';
import EmptyListView from './EmptyListView';
import ConnectionIllustration from './illustrations/ConnectionIllustration';

/** `isCompact` is for a section below other content. */
export default function LoadErrorView({
  error,
  isOffline = false,
  isCompact = false,
  onRetry,
}) {
  const { t } = useTranslation('common');
  const retryConnection = useConnectionRetry(onRetry);
  const errorMessage = error?.isRefusal
    ? error.message
    : t('loadError.message');
  const textProps = isOffline
    ? {
        title: t('loadError.offlineTitle'),
        message: t('loadError.offlineMessage'),
      }
    : { title: t('loadError.title'), message: errorMessage };

  if (isCompact) {
    return (
      <Banner
        {...textProps}
        icon="cloud-offline-outline"
        actionLabel={t('loadError.action')}
        onAction={retryConnection}
      />
    );
  }
  return (
    <EmptyListView illustration={<ConnectionIllustration />} {...textProps}>
      <ActionButton
        label={t('loadError.action')}
        icon="refresh"
        onPress={retryConnection}
      />
    </EmptyListView>
  );
}
