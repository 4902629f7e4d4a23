import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { shadows } from '../styles/tokens';
import TabButton from './TabButton';

const ICONS_BY_ROUTE = {
  Search: 'search',
  Scan: 'scan',
  Feed: 'newspaper',
  Notifications: 'notifications',
  Profile: 'person',
};

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  function selectTab(route, isSelected) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key });
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={t(`tabs.${route.name}`)}
          icon={ICONS_BY_ROUTE[route.name]}
          unreadCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.bar,
  },
}));
