import { Checkbox } from 'expo-checkbox';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import FieldError from '../../../../components/FieldError';
import Typography from '../../../../components/Typography';
import { lightColors } from '../../../../styles/palettes';
import { useThemeColors } from '../../../../styles/theme';
import { PRESSED_OPACITY, sizes, spacing } from '../../../../styles/tokens';
import { useFormField } from './useFormField';

// The check mark is always white, which needs the darker orange in both schemes.
const CHECKED_COLOR = lightColors.brandStroke;

export default function ConsentField() {
  const { t } = useTranslation('firmForm');
  const colors = useThemeColors();
  const { elementRef, value, setValue, error } = useFormField('consent');
  const outlineColor = error ? colors.danger : colors.fieldOutline;

  return (
    <View ref={elementRef} style={styles.container}>
      <Pressable
        role="checkbox"
        aria-label={t('consent.label')}
        aria-checked={value}
        onPress={() => setValue(!value)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View aria-hidden style={styles.checkboxFrame}>
          <Checkbox
            value={value}
            color={value ? CHECKED_COLOR : outlineColor}
            style={styles.checkbox}
          />
        </View>
        <Typography variant="prose" style={styles.label}>
          {t('consent.label')}
        </Typography>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  // The whole row is the touch target.
  checkboxFrame: { pointerEvents: 'none' },
  checkbox: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: spacing.xs,
  },
  label: { flex: 1 },
});
