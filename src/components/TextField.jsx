import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useThemeColors } from '../styles/theme';
import {
  baseInputStyle,
  fieldRowStyle,
  maxFontScales,
  spacing,
  textVariants,
} from '../styles/tokens';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Typography from './Typography';

const MULTILINE_MIN_HEIGHT = 132;

export default function TextField({
  label,
  value,
  placeholder,
  error,
  hint,
  prefix,
  trailing,
  counter,
  multiline = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || Boolean(value || prefix || error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={label}
      isLabelRaised={isLabelRaised}
      isFocused={isFocused}
      error={error}
      hint={hint}
      style={style}
    >
      <View style={styles.row}>
        {prefix && (
          <View style={styles.prefix}>
            <Typography variant="prose" weight="bold">
              {prefix}
            </Typography>
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          placeholder={isLabelRaised ? placeholder : undefined}
          placeholderTextColor={colors.textHint}
          cursorColor={colors.brandStroke}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={maxFontScales.field}
          multiline={multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {trailing}
        {Boolean(error) && !trailing && !multiline && (
          <Icon name="alert-circle" color="danger" />
        )}
      </View>
      {counter && (
        <Typography
          variant="caption"
          color={error ? 'danger' : 'textSupporting'}
          align="right"
          style={styles.counter}
        >
          {counter}
        </Typography>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: fieldRowStyle,
  prefix: {
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.chipOutline,
  },
  input: { ...baseInputStyle, color: colors.text },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.lg,
    lineHeight: textVariants.prose.lineHeight,
    verticalAlign: 'top',
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
