import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetMotion } from '../hooks/useSheetMotion';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales, radius, sizes, spacing } from '../styles/tokens';
import IconButton from './IconButton';
import { MaxFontScaleContext } from './MaxFontScaleContext';
import ToastHost from './ToastHost';
import Typography from './Typography';

const TALL_HEIGHT_RATIO = 0.8;

/**
 * The visible part of a ModalSheet. With `isTall`, `children` bring their own
 * scrolling and padding.
 */
export default function SheetPanel({
  title,
  subtitle,
  isTall = false,
  footer,
  onClose,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  // Not inherited, because a button in a pinned bar can render a sheet.
  const maxFontScale = isTall ? maxFontScales.field : maxFontScales.content;

  return (
    <MaxFontScaleContext value={maxFontScale}>
      {!isTall && (
        <View style={styles.toastArea}>
          <ToastHost />
        </View>
      )}
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTall && { height: windowHeight * TALL_HEIGHT_RATIO },
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View {...dragHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.title}>
              <Typography role="heading" variant="title">
                {title}
              </Typography>
              {Boolean(subtitle) && (
                <Typography color="textSupporting" numberOfLines={2}>
                  {subtitle}
                </Typography>
              )}
            </View>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        </View>
        {isTall ? (
          <View style={styles.fill}>
            {children}
            <ToastHost />
          </View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toastArea: {
    flex: 1,
    minHeight: 2 * sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.chipOutline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
