import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import EmptyFeedIllustration from '../../../components/illustrations/EmptyFeedIllustration';

export default function PostUnavailableView({ onBack }) {
  const { t } = useTranslation('feed');

  return (
    <EmptyListView
      illustration={<EmptyFeedIllustration />}
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    >
      <ActionButton label={t('unavailable.action')} onPress={() => onBack()} />
    </EmptyListView>
  );
}
