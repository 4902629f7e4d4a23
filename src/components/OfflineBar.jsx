import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionRetry } from '../hooks/useConnectionRetry';
import { createThemedStyles } from '../styles/theme';
import { sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import TextButton from './TextButton';
import Typography from './Typography';

export default function OfflineBar({ message, onRetry }) {
  const { t } = useTranslation('common');
  const retryConnection = useConnectionRetry(onRetry);
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <Icon name="cloud-offline-outline" color="onInverse" />
      <Typography
        role="alert"
        aria-live="polite"
        weight="bold"
        color="onInverse"
        style={styles.text}
      >
        {message ?? t('offline')}
      </Typography>
      {onRetry && (
        <TextButton
          label={t('retry')}
          color="inverseAction"
          onPress={retryConnection}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverse,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
