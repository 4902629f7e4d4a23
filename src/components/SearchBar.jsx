import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useThemeColors } from '../styles/theme';
import {
  baseInputStyle,
  maxFontScales,
  radius,
  sizes,
  spacing,
} from '../styles/tokens';
import { MAX_SEARCH_LENGTH } from '../utils/searchText';
import Icon from './Icon';
import IconButton from './IconButton';

/**
 * `emptyAction` takes the position of the clear button while `value` is empty.
 */
export default function SearchBar({
  value,
  onChangeText,
  placeholder,
  emptyAction,
  style,
  ...inputProps
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.bar, style]}>
      <View style={[styles.outline, isFocused && styles.focusedOutline]} />
      <Icon name="search-outline" color="textSupporting" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textHint}
        cursorColor={colors.brandStroke}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={maxFontScales.bar}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('clearText')}
          color="textHint"
          size={sizes.icon}
          onPress={() => onChangeText('')}
        />
      ) : (
        emptyAction
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.chipOutline,
    borderRadius: radius.control,
    backgroundColor: colors.canvas,
  },
  focusedOutline: {
    borderWidth: 2,
    borderColor: colors.brandStroke,
    backgroundColor: colors.card,
  },
  input: {
    ...baseInputStyle,
    position: 'relative',
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
}));
