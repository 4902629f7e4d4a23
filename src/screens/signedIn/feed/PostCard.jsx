import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';
import PostHeader from './PostHeader';
import { BADGES_BY_TAG } from './postTags';

const PREVIEW_LINE_COUNT = 8;

/** With `isPreview`, long text is truncated and the whole card calls `onOpenComments`. */
function PostCard({ post, isPreview = false, onOpenComments, ...headerProps }) {
  const { t } = useTranslation('feed');
  const openComments = () => onOpenComments(post);

  return (
    // Not one accessible element, which would hide the buttons inside it.
    <Card
      role="article"
      accessible={false}
      onPress={isPreview ? openComments : undefined}
      style={styles.card}
    >
      <PostHeader post={post} {...headerProps} />
      <Typography
        variant="prose"
        selectable={!isPreview}
        numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        style={styles.text}
      >
        {post.text}
      </Typography>
      <View style={styles.footer}>
        {post.tag && (
          <Badge label={t(`tags.${post.tag}`)} {...BADGES_BY_TAG[post.tag]} />
        )}
        <TextButton
          icon="chatbubble-outline"
          label={t('commentCount', { count: post.commentCount })}
          color="textSupporting"
          onPress={openComments}
          style={styles.commentCount}
        />
      </View>
    </Card>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  text: { marginTop: spacing.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  commentCount: { marginLeft: 'auto' },
});
