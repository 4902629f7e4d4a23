import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDarkScheme, useThemeColors } from '../styles/theme';
import { spacing } from '../styles/tokens';
import Divider from './Divider';
import ToastHost from './ToastHost';

/**
 * The frame of every route: status bar, keyboard avoidance, bottom inset and toasts.
 * The top inset belongs to `header`. `background` is a palette key.
 */
export default function Screen({
  header,
  footer,
  background = 'canvas',
  isScrollable = false,
  contentStyle,
  scrollRef,
  statusBarStyle,
  children,
}) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useIsDarkScheme() || background === 'camera';
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const footerColor = colors[footer ? 'card' : background];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the inset too.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            statusBarStyle ?? (isDark ? 'light-content' : 'dark-content')
          }
        />
      )}
      {header}
      {header && background === 'canvas' && <Divider />}
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {isFocused && <ToastHost />}
      </View>
      {footer}
      <View style={{ height: bottomInset, backgroundColor: footerColor }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: spacing.lg },
});
