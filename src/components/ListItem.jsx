import { StyleSheet, View } from 'react-native';

import { sizes } from '../styles/tokens';
import CardRow from './CardRow';
import Icon from './Icon';
import Typography from './Typography';

/**
 * A pressable item ends in a chevron, unless `trailing` replaces it or is null.
 */
export default function ListItem({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color,
  onPress,
  isFirst = true,
  isLast = true,
  ...rowProps
}) {
  const hasChevron = Boolean(onPress) && trailing === undefined;

  return (
    <CardRow
      aria-label={onPress ? title : undefined}
      accessibilityHint={subtitle}
      isFirst={isFirst}
      isLast={isLast}
      onPress={onPress}
      {...rowProps}
    >
      {icon && <Icon name={icon} color={color ?? 'textSupporting'} />}
      {leading}
      <View style={styles.text}>
        <Typography
          variant="label"
          weight={subtitle ? 'bold' : 'regular'}
          color={color}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography color="textSupporting">{subtitle}</Typography>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon
          name="chevron-forward"
          size={sizes.iconSmall}
          color="textSupporting"
        />
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
