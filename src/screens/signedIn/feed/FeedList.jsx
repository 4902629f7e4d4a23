import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import OfflineBar from '../../../components/OfflineBar';
import PaginatedList from '../../../components/PaginatedList';
import VerificationBanner from '../../../components/VerificationBanner';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useFeed } from '../../../hooks/useFeed';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenFirm } from '../../../hooks/useOpenFirm';
import { sizes, spacing } from '../../../styles/tokens';
import EmptyFeedView from './EmptyFeedView';
import FeedRow from './FeedRow';
import NewPostsPill from './NewPostsPill';
import PostSkeleton from './PostSkeleton';

const SKELETON_CARD_COUNT = 4;

export default function FeedList({ firm, tag, onOpenMenu, onShowAll }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showFailureToast = useFailureToast();
  const openFirm = useOpenFirm();
  const listRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const feed = useFeed({ cityId: firm.cityId, tag, hasScrolledRef });
  useScrollToTop(listRef);

  const openPost = useCallback(
    post => navigation.navigate('Post', { postId: post.id }),
    [navigation],
  );

  function handleScroll() {
    hasScrolledRef.current = true;
  }

  function refreshList() {
    return feed
      .refreshList()
      .catch(error => showFailureToast(error, { onRetry: refreshList }));
  }

  function showNewPosts() {
    feed.showNewPosts();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {!isOnline && <OfflineBar onRetry={refreshList} />}
      <PaginatedList
        ref={listRef}
        aria-label={t('title')}
        query={feed.listQuery}
        hasGaps
        renderItem={({ item }) => (
          <FeedRow
            post={item}
            isOwn={item.authorFirm.id === firm.id}
            onOpenComments={openPost}
            onOpenFirm={openFirm}
            onOpenMenu={onOpenMenu}
          />
        )}
        header={
          <VerificationBanner
            firm={firm}
            pendingTitle={t('pending.title')}
            pendingMessage={t('pending.message')}
            onEdit={() => navigation.navigate('EditProfile')}
            style={styles.banner}
          />
        }
        skeleton={<PostSkeleton cardCount={SKELETON_CARD_COUNT} />}
        nextPageSkeleton={<PostSkeleton />}
        empty={<EmptyFeedView firm={firm} tag={tag} onShowAll={onShowAll} />}
        onRefresh={refreshList}
        onScroll={handleScroll}
        contentContainerStyle={firm.verified && styles.composeButtonClearance}
      />
      {feed.newPostCount > 0 && (
        <NewPostsPill
          count={feed.newPostCount}
          hasMore={feed.hasMoreNewPosts}
          onPress={showNewPosts}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  composeButtonClearance: { paddingBottom: sizes.control + spacing.xl },
});
