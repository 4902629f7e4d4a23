import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextButton from '../../components/TextButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import SplashScreen from '../SplashScreen';

/** Shown while the account is neither in the offline cache nor fetched. */
export default function AccountLoadingScreen() {
  const { t } = useTranslation('navigation');
  const userQuery = useCurrentUser();
  const signOut = useSignOut();

  if (!userQuery.isError && !userQuery.isPaused) {
    return <SplashScreen isLoading />;
  }
  return (
    <Screen
      background="card"
      isScrollable
      header={
        <ScreenHeader
          trailing={<TextButton label={t('signOut')} onPress={signOut} />}
        />
      }
    >
      <QueryFallback query={userQuery} />
    </Screen>
  );
}
