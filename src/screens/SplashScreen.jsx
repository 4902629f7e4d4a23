import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Logo from '../components/Logo';
import { createThemedStyles, useThemeColors } from '../styles/theme';

const LOGO_SIZE = 96;

/** Continues the native launch screen, so the logo stays in the centre. */
export default function SplashScreen({ isLoading = false }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <View style={styles.screen}>
      <Logo size={LOGO_SIZE} />
      {isLoading && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.brandStroke}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  spinner: { position: 'absolute', bottom: '25%' },
}));
