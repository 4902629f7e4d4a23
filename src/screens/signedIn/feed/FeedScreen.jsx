import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import CityLabel from '../../../components/CityLabel';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import {
  maxFontScales,
  radius,
  shadows,
  spacing,
} from '../../../styles/tokens';
import FeedList from './FeedList';
import MenuSheet from './menu/MenuSheet';
import TagFilter from './TagFilter';

/** Route params: the selected `tag`, and the `publishedPostId` that Compose returns with. */
export default function FeedScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const { firm } = useCurrentUser().data;
  const [menuPost, setMenuPost] = useState(null);
  const { tag = null, publishedPostId } = route.params ?? {};

  function selectTag(nextTag) {
    navigation.setParams({ tag: nextTag });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          trailing={<CityLabel city={firm.city} />}
        >
          <TagFilter selectedTag={tag} onSelect={selectTag} />
        </ScreenHeader>
      }
    >
      <View style={styles.listArea}>
        <FeedList
          // A new key opens the list afresh, at its top.
          key={[firm.cityId, tag, publishedPostId].join()}
          firm={firm}
          tag={tag}
          onOpenMenu={setMenuPost}
          onShowAll={() => selectTag(null)}
        />
        {firm.verified && (
          <ActionButton
            icon="create-outline"
            label={t('newPost')}
            onPress={() => navigation.navigate('Compose')}
            style={styles.composeButton}
          />
        )}
      </View>
      <MaxFontScaleContext value={maxFontScales.bar}>
        <Notice text={t('tradeNotice')} isCentered style={styles.notice} />
      </MaxFontScaleContext>
      {menuPost && (
        <MenuSheet
          itemType="post"
          item={menuPost}
          onClose={() => setMenuPost(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listArea: { flex: 1 },
  composeButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.full,
    ...shadows.floating,
  },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
