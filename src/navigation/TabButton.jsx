import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../components/Icon';
import Typography from '../components/Typography';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales, radius, sizes, spacing } from '../styles/tokens';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

export default function TabButton({
  label,
  icon,
  unreadCount = 0,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const hasUnread = unreadCount > 0;

  return (
    <Pressable
      role="tab"
      aria-label={
        hasUnread ? t('unreadTab', { label, count: unreadCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.activeIndicator]} />
      <View style={styles.iconRow}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={sizes.iconLarge}
          color={isSelected ? 'brandStroke' : 'textSupporting'}
        />
        {hasUnread && (
          <View style={styles.badge}>
            <Typography
              variant="caption"
              weight="bold"
              color="onDanger"
              maxFontSizeMultiplier={1}
            >
              {unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount}
            </Typography>
          </View>
        )}
      </View>
      <Typography
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'text' : 'textSupporting'}
        maxFontSizeMultiplier={maxFontScales.bar}
        numberOfLines={1}
      >
        {label}
      </Typography>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: { flexGrow: 1, minHeight: sizes.tabBar, alignItems: 'center' },
  pressed: { backgroundColor: colors.pressedFill },
  indicator: {
    width: sizes.touchTarget,
    height: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
  activeIndicator: { backgroundColor: colors.brand },
  iconRow: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: sizes.iconLarge,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    left: '50%',
    minWidth: BADGE_SIZE,
    marginLeft: spacing.xs,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
  },
}));
