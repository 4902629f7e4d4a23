import { useTranslation } from 'react-i18next';

import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { usePost } from '../../../hooks/usePosts';
import PostSkeleton from './PostSkeleton';
import PostThread from './PostThread';
import PostUnavailableView from './PostUnavailableView';

export default function PostScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const postQuery = usePost(route.params.postId);
  const post = postQuery.data;
  const header = (
    <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} />
  );

  function closeScreen() {
    // A slow request can finish after the user has left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (post) {
    return (
      <PostThread
        // A pressed notification can replace the post of an open screen.
        key={post.id}
        post={post}
        header={header}
        onRefreshPost={postQuery.refetch}
        onPostRemoved={closeScreen}
      />
    );
  }
  return (
    <Screen header={header} isScrollable>
      {post === null ? (
        <PostUnavailableView onBack={closeScreen} />
      ) : (
        <QueryFallback query={postQuery} skeleton={<PostSkeleton />} />
      )}
    </Screen>
  );
}
