import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { radius, shadows, spacing } from '../styles/tokens';
import Icon from './Icon';
import TextButton from './TextButton';
import Typography from './Typography';

const TOAST_HEIGHT = 64;

export default function ToastCard({
  title,
  message,
  isError = false,
  actionLabel,
  onAction,
  onDismiss,
}) {
  const styles = useStyles();

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <View style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color="onInverse"
      />
      <View accessible role="alert" style={styles.text}>
        <Typography weight="bold" color="onInverse">
          {title}
        </Typography>
        {Boolean(message) && (
          <Typography color="onInverse">{message}</Typography>
        )}
      </View>
      {onAction && (
        <TextButton
          label={actionLabel}
          color="inverseAction"
          onPress={handleAction}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    ...shadows.floating,
    minHeight: TOAST_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
  },
  text: { flex: 1, paddingVertical: spacing.md },
}));
