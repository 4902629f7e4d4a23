import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyListView from '../../../components/EmptyListView';
import NoStockistsIllustration from '../../../components/illustrations/NoStockistsIllustration';
import NextPageStatus from '../../../components/NextPageStatus';
import Notice from '../../../components/Notice';
import PaginatedList from '../../../components/PaginatedList';
import SectionHeader from '../../../components/SectionHeader';
import { useSubstitutes } from '../../../hooks/useSubstitutes';
import SubstituteRow from './SubstituteRow';

/**
 * Says that `city` has no stockist of the medicine, and offers the substitutes
 * stocked there.
 */
export default function NoStockistsView({ medicineId, city, onRefresh }) {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();
  const query = useSubstitutes(medicineId, {
    form: 'same',
    stockedIn: city.id,
  });
  const hasSubstitutes = query.items.length > 0;

  const openStockists = useCallback(
    substitute =>
      navigation.push('Stockists', { medicineId: substitute.id, city }),
    [navigation, city],
  );

  const header = (
    <>
      <EmptyListView
        illustration={<NoStockistsIllustration />}
        title={t('stockists.emptyTitle', { city: city.name })}
        message={t(
          hasSubstitutes
            ? 'stockists.substitutesMessage'
            : 'stockists.emptyMessage',
        )}
      />
      {hasSubstitutes && (
        <SectionHeader
          title={t('stockists.substitutesTitle', { city: city.name })}
        />
      )}
    </>
  );

  return (
    <PaginatedList
      query={query}
      renderItem={({ item, index }) => (
        <SubstituteRow
          substitute={item}
          cityName={city.name}
          hasChevron
          isFirst={index === 0}
          isLast={index === query.items.length - 1}
          onPress={openStockists}
        />
      )}
      header={header}
      fallback={<NextPageStatus query={query} />}
      footer={<Notice text={t('adviceNotice')} />}
      onRefresh={() => Promise.all([onRefresh(), query.refetchFirstPage()])}
    />
  );
}
