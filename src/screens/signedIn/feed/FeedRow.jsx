import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import PostCard from './PostCard';

/** A post that is removed while it is listed leaves a notice of its height, so the rows below do not move. */
function FeedRow({ post, ...cardProps }) {
  const { t } = useTranslation('feed');
  const [height, setHeight] = useState();

  if (post.isRemoved) {
    return (
      <Card style={[styles.removed, { height }]}>
        <Notice
          icon="eye-off-outline"
          text={t('unavailable.title')}
          isCentered
        />
      </Card>
    );
  }
  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <PostCard post={post} isPreview {...cardProps} />
    </View>
  );
}

export default memo(FeedRow);

const styles = StyleSheet.create({
  removed: { justifyContent: 'center' },
});
