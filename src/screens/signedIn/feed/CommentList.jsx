import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import PaginatedList from '../../../components/PaginatedList';
import QueryFallback from '../../../components/QueryFallback';
import SectionHeader from '../../../components/SectionHeader';
import SkeletonRows from '../../../components/SkeletonRows';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';
import CommentRow from './CommentRow';

const SKELETON_ROW_COUNT = 3;

function NoCommentsCard() {
  const { t } = useTranslation('feed');

  return (
    <Card style={styles.emptyCard}>
      <IconTile icon="chatbubble-outline" isRound style={styles.emptyIcon} />
      <Typography variant="label">{t('detail.emptyTitle')}</Typography>
      <Typography color="textSupporting" align="center">
        {t('detail.emptyMessage')}
      </Typography>
    </Card>
  );
}

export default function CommentList({
  query,
  ownFirmId,
  header,
  onOpenFirm,
  onOpenMenu,
  ...listProps
}) {
  const { t } = useTranslation('feed');
  const commentCount = query.items.length;

  return (
    <PaginatedList
      query={query}
      header={
        <>
          {header}
          <SectionHeader
            title={t('detail.comments')}
            caption={commentCount > 1 ? t('detail.order') : undefined}
          />
        </>
      }
      renderItem={({ item, index }) => (
        <CommentRow
          comment={item}
          isOwn={item.authorFirm.id === ownFirmId}
          isFirst={index === 0}
          isLast={index === commentCount - 1}
          onOpenFirm={onOpenFirm}
          onOpenMenu={onOpenMenu}
        />
      )}
      fallback={
        <QueryFallback
          query={query}
          skeleton={<SkeletonRows rowCount={SKELETON_ROW_COUNT} />}
          isCompact
        />
      }
      empty={<NoCommentsCard />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  emptyCard: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
  },
  emptyIcon: { marginBottom: spacing.sm },
});
