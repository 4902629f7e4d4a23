import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import FooterBar from '../../../components/FooterBar';
import Notice from '../../../components/Notice';
import OfflineBar from '../../../components/OfflineBar';
import Screen from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { useComments } from '../../../hooks/useComments';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenFirm } from '../../../hooks/useOpenFirm';
import { spacing } from '../../../styles/tokens';
import CommentForm from './CommentForm';
import CommentList from './CommentList';
import MenuSheet from './menu/MenuSheet';
import PostCard from './PostCard';
import { useScrollToEnd } from './useScrollToEnd';

export default function PostThread({
  post,
  header,
  onRefreshPost,
  onPostRemoved,
}) {
  const { t } = useTranslation('feed');
  const { firm } = useCurrentUser().data;
  const isOnline = useIsOnline();
  const openFirm = useOpenFirm();
  const commentsQuery = useComments(post.id);
  const { scrollToEnd, listProps } = useScrollToEnd();
  const inputRef = useRef(null);
  const [isPostMenuOpen, setIsPostMenuOpen] = useState(false);
  const [menuComment, setMenuComment] = useState(null);

  function showSentComment() {
    if (commentsQuery.hasNextPage) {
      showToast({ title: t('detail.sent') });
    } else {
      scrollToEnd();
    }
  }

  const footer = firm.verified ? (
    <CommentForm
      postId={post.id}
      isOnline={isOnline}
      inputRef={inputRef}
      onSent={showSentComment}
    />
  ) : (
    <FooterBar>
      <Banner icon="time" title={t('detail.unverified')} />
    </FooterBar>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isOnline && <OfflineBar onRetry={onRefreshPost} />}
      <CommentList
        query={commentsQuery}
        ownFirmId={firm.id}
        header={
          <>
            <PostCard
              post={post}
              isOwn={post.authorFirm.id === firm.id}
              onOpenComments={() => inputRef.current?.focus()}
              onOpenFirm={openFirm}
              onOpenMenu={() => setIsPostMenuOpen(true)}
            />
            <Notice text={t('tradeNotice')} style={styles.notice} />
          </>
        }
        onOpenFirm={openFirm}
        onOpenMenu={setMenuComment}
        onRefresh={() =>
          Promise.all([onRefreshPost(), commentsQuery.refetchFirstPage()])
        }
        {...listProps}
      />
      {isPostMenuOpen && (
        <MenuSheet
          itemType="post"
          item={post}
          onClose={() => setIsPostMenuOpen(false)}
          onRemoved={onPostRemoved}
        />
      )}
      {menuComment && (
        <MenuSheet
          itemType="comment"
          item={menuComment}
          initialStep={
            menuComment.authorFirm.id === firm.id ? 'delete' : 'options'
          }
          onClose={() => setMenuComment(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
