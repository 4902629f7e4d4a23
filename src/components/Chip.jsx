import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { radius, sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

const CHIP_HEIGHT = 36;

export default function Chip({
  label,
  isSelected = false,
  icon,
  iconColor,
  trailingIcon,
  role = 'button',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSupporting';
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      style={[styles.target, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            isSelected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {icon && (
            <Icon
              name={icon}
              size={sizes.iconSmall}
              color={iconColor ?? color}
            />
          )}
          <Typography
            weight={isSelected ? 'bold' : 'regular'}
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Typography>
          {trailingIcon && (
            <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipOutline,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
  },
  selected: {
    borderWidth: 1.5,
    borderColor: colors.brandStroke,
    backgroundColor: colors.brandTint,
  },
  pressed: { backgroundColor: colors.brandHighlight },
  label: { flexShrink: 1 },
}));
