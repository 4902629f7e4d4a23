import { useTranslation } from 'react-i18next';

import EmptyListView from '../../../components/EmptyListView';
import NoStockistsIllustration from '../../../components/illustrations/NoStockistsIllustration';
import Notice from '../../../components/Notice';
import PaginatedList from '../../../components/PaginatedList';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useBlockedFirms } from '../../../hooks/useBlockedFirms';
import BlockedFirmRow from './BlockedFirmRow';

export default function BlockedFirmsScreen({ navigation }) {
  const { t } = useTranslation('profile', { keyPrefix: 'blocked' });
  const query = useBlockedFirms();

  function renderFirm({ item, index }) {
    return (
      <BlockedFirmRow
        firm={item}
        isFirst={index === 0}
        isLast={index === query.items.length - 1}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} onBack={navigation.goBack}>
          <SavedDataBar query={query} />
        </ScreenHeader>
      }
    >
      <PaginatedList
        query={query}
        renderItem={renderFirm}
        footer={<Notice text={t('notice')} />}
        empty={
          <EmptyListView
            illustration={<NoStockistsIllustration />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
