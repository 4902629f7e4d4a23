import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import EmptyFeedIllustration from '../../../components/illustrations/EmptyFeedIllustration';

export default function EmptyFeedView({ firm, tag, onShowAll }) {
  const { t } = useTranslation('feed');
  const unfilteredMessageKey = firm.verified
    ? 'empty.writerMessage'
    : 'empty.readerMessage';

  return (
    <EmptyListView
      illustration={<EmptyFeedIllustration />}
      title={t('empty.title', { context: tag, city: firm.city })}
      message={t(tag ? 'empty.filteredMessage' : unfilteredMessageKey, {
        city: firm.city,
      })}
    >
      {tag && (
        <ActionButton
          label={t('empty.showAll')}
          variant="tonal"
          isCompact
          onPress={onShowAll}
        />
      )}
    </EmptyListView>
  );
}
