import { StyleSheet, View } from 'react-native';

import { tones } from '../styles/palettes';
import { useThemeColors } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

const ICON_SIZE = 14;

export default function Badge({ label, tone = 'neutral', icon, style }) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      <Typography
        variant="caption"
        weight="bold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
