import { StyleSheet, View } from 'react-native';

import { tones } from '../styles/palettes';
import { useThemeColors } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import Icon from './Icon';
import TextButton from './TextButton';
import Typography from './Typography';

export default function Banner({
  tone = 'caution',
  icon = 'information-circle',
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <View accessible aria-live="polite">
          {Boolean(title) && (
            <Typography weight="bold" color={foreground}>
              {title}
            </Typography>
          )}
          {Boolean(message) && <Typography>{message}</Typography>}
        </View>
        {onAction && (
          <TextButton
            label={actionLabel}
            color={foreground}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
