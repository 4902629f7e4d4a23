import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import { useTimeAgo } from '../../../hooks/useTimeAgo';
import { PRESSED_OPACITY, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/joinDetails';
import Byline from './Byline';

export default function PostHeader({ post, isOwn, onOpenFirm, onOpenMenu }) {
  const { t } = useTranslation('feed');
  const { authorFirm } = post;
  const timeAgo = useTimeAgo(post.createdAt);
  const caption = joinDetails(t(`common:firmType.${authorFirm.type}`), timeAgo);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={joinDetails(
          authorFirm.name,
          authorFirm.verified && t('common:verified'),
          caption,
        )}
        accessibilityHint={t('openFirmHint')}
        onPress={() => onOpenFirm(authorFirm)}
        style={({ pressed }) => [styles.author, pressed && styles.pressed]}
      >
        <Byline firm={authorFirm} caption={caption} isOwn={isOwn} />
      </Pressable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('post.menu')}
        color="textSupporting"
        size={sizes.icon}
        onPress={() => onOpenMenu(post)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  menuButton: { marginRight: -spacing.lg },
});
