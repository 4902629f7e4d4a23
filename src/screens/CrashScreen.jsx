import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearOfflineCache } from '../cache/offlineCache';
import ActionButton from '../components/ActionButton';
import EmptyListView from '../components/EmptyListView';
import CrashIllustration from '../components/illustrations/CrashIllustration';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../styles/theme';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('errors');
  const styles = useStyles();
  const { storage } = useServices();

  async function restartApp() {
    // A cached response that caused the error would cause it at every launch.
    await clearOfflineCache(storage);
    resetErrorBoundary();
  }

  return (
    <View style={styles.screen}>
      <EmptyListView
        illustration={<CrashIllustration />}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <ActionButton
          label={t('crash.restart')}
          icon="refresh"
          onPress={restartApp}
        />
      </EmptyListView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.card },
}));
