import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../components/ActionButton';
import EmptyListView from '../components/EmptyListView';
import CrashIllustration from '../components/illustrations/CrashIllustration';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SignOutSheet from '../components/SignOutSheet';
import TextButton from '../components/TextButton';
import { hideToast, showToast } from '../components/ToastHost';
import { useServices } from '../hooks/useServices';
import { useRestoreLogin } from '../hooks/useSessionLifecycle';

/**
 * Shown when the stored tokens cannot be read. The keychain's error codes do not
 * distinguish a transient failure from a lost key, so both actions are offered.
 */
export default function RestoreErrorScreen() {
  const { t } = useTranslation('errors', { keyPrefix: 'restore' });
  const { httpClient, pushService } = useServices();
  const restoreLogin = useRestoreLogin();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  // The tray can still hold the notifications of the unreadable login.
  useEffect(
    () => httpClient.session.subscribeToEnd(pushService.unregister),
    [httpClient, pushService],
  );

  function retryRestore() {
    hideToast();
    restoreLogin({
      onError: () =>
        showToast({
          isError: true,
          title: t('retryFailedTitle'),
          message: t('retryFailedMessage'),
        }),
    });
  }

  return (
    <Screen background="card" isScrollable header={<ScreenHeader />}>
      <EmptyListView
        illustration={<CrashIllustration />}
        title={t('title')}
        message={t('message')}
      >
        <ActionButton
          label={t('retry')}
          icon="refresh"
          onPress={retryRestore}
        />
        <TextButton
          label={t('signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
      </EmptyListView>
      <SignOutSheet
        isVisible={isSignOutVisible}
        message={t('signOutMessage')}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
