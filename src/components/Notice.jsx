import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

export default function Notice({
  text,
  icon = 'information-circle-outline',
  color = 'textSupporting',
  isCentered = false,
  style,
}) {
  return (
    <View style={[styles.row, isCentered && styles.centered, style]}>
      <Icon name={icon} size={sizes.iconSmall} color={color} />
      <Typography variant="caption" color={color} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
