import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import CardRow from '../../../components/CardRow';
import IconButton from '../../../components/IconButton';
import Typography from '../../../components/Typography';
import { useTimeAgo } from '../../../hooks/useTimeAgo';
import { PRESSED_OPACITY, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/joinDetails';
import FirmName from './FirmName';

function CommentRow({
  comment,
  isOwn,
  isFirst,
  isLast,
  onOpenFirm,
  onOpenMenu,
}) {
  const { t } = useTranslation('feed');
  const timeAgo = useTimeAgo(comment.createdAt);
  const { authorFirm } = comment;

  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Pressable
        role="button"
        aria-label={authorFirm.name}
        accessibilityHint={t('openFirmHint')}
        onPress={() => onOpenFirm(authorFirm)}
        style={({ pressed }) => [styles.avatar, pressed && styles.pressed]}
      >
        <Avatar name={authorFirm.name} isOwn={isOwn} />
      </Pressable>
      <View style={styles.content}>
        <View style={styles.name}>
          <FirmName firm={authorFirm} variant="body" />
        </View>
        <Typography selectable>{comment.text}</Typography>
        <Typography variant="caption" color="textSupporting">
          {joinDetails(isOwn && t('detail.ownAuthor'), timeAgo)}
        </Typography>
      </View>
      <IconButton
        icon={isOwn ? 'trash-outline' : 'ellipsis-vertical'}
        label={t(isOwn ? 'comment.delete' : 'comment.menu')}
        color="textSupporting"
        size={isOwn ? sizes.icon : sizes.iconSmall}
        onPress={() => onOpenMenu(comment)}
        style={styles.menuButton}
      />
    </CardRow>
  );
}

export default memo(CommentRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  avatar: { margin: -spacing.xs, padding: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  content: { flex: 1, gap: spacing.xs },
  name: { marginRight: spacing.xxl },
  menuButton: { position: 'absolute', top: 2, right: 0 },
});
