import { Pressable } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { fieldRowStyle, radius, sizes, spacing } from '../styles/tokens';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Typography from './Typography';

/** A field whose value is chosen in a sheet, which `onPress` opens. */
export default function SelectField({
  label,
  value,
  error,
  ...pressableProps
}) {
  const styles = useStyles();

  return (
    <FieldFrame
      label={label}
      isLabelRaised={Boolean(value || error)}
      error={error}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        accessibilityHint={error}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        {...pressableProps}
      >
        <Typography variant="prose" style={styles.value}>
          {value}
        </Typography>
        <Icon name="chevron-down" size={sizes.iconSmall} />
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    ...fieldRowStyle,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressedFill },
  value: { flex: 1 },
}));
