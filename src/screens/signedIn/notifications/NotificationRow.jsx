import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardRow from '../../../components/CardRow';
import IconTile from '../../../components/IconTile';
import Typography from '../../../components/Typography';
import { useTimeAgo } from '../../../hooks/useTimeAgo';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/joinDetails';

const BODY_LINE_COUNT = 3;

const TILES_BY_TYPE = {
  comment: { icon: 'chatbubble-outline', tone: 'brand' },
  feed: { icon: 'newspaper-outline', tone: 'info' },
  verification: { icon: 'shield-checkmark-outline', tone: 'positive' },
};
const REJECTION_TILE = { icon: 'alert-circle-outline', tone: 'danger' };

function NotificationRow({ notification, isFirst, isLast, onPress }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { type, title, subject, body, isRejection, read, createdAt } =
    notification;
  const timeAgo = useTimeAgo(createdAt);
  const tile = isRejection ? REJECTION_TILE : TILES_BY_TYPE[type];
  // A tile's own tint does not stand out from an unread row.
  const unreadTileStyle =
    type === 'comment' ? styles.highlightedTile : styles.plainTile;

  return (
    <CardRow
      aria-label={joinDetails(!read && t('unread'), title, body, timeAgo)}
      isFirst={isFirst}
      isLast={isLast}
      isHighlighted={!read}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile {...tile} isRound style={!read && unreadTileStyle} />
      <View style={styles.content}>
        <Typography>
          <Typography weight="bold">{subject}</Typography>
          {title.slice(subject.length)}
        </Typography>
        {Boolean(body) && (
          <Typography color="textSupporting" numberOfLines={BODY_LINE_COUNT}>
            {type === 'comment' ? t('quotation', { text: body }) : body}
          </Typography>
        )}
        <Typography
          variant="caption"
          color={read ? 'textSupporting' : 'brandText'}
        >
          {timeAgo}
        </Typography>
      </View>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </CardRow>
  );
}

export default memo(NotificationRow);

const useStyles = createThemedStyles(colors => ({
  row: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  highlightedTile: { backgroundColor: colors.brandHighlight },
  plainTile: { backgroundColor: colors.card },
  content: { flex: 1, gap: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.full,
  },
  unreadDot: { backgroundColor: colors.brandStroke },
}));
