import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import NoResultsIllustration from '../../../components/illustrations/NoResultsIllustration';
import QueryFallback from '../../../components/QueryFallback';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { useThemeColors } from '../../../styles/theme';
import ResultList from './ResultList';

export default function SearchResults({
  search,
  onOpenMedicine,
  onScan,
  onClear,
}) {
  const { t } = useTranslation('search');
  const colors = useThemeColors();
  const { query, medicines, searchText } = search;

  function renderHeader() {
    if (query.isPending || query.isPlaceholderData) {
      return (
        <SectionHeader
          title={t('results.searching')}
          trailing={
            <ActivityIndicator aria-hidden color={colors.brandStroke} />
          }
        />
      );
    }
    const hasExactMatch = medicines.some(medicine => !medicine.isApproximate);
    return hasExactMatch ? (
      <SectionHeader title={t('results.title', { searchText })} />
    ) : null;
  }

  const noMatches = (
    <EmptyListView
      illustration={<NoResultsIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <ActionButton
        label={t('empty.scan')}
        icon="scan-outline"
        onPress={onScan}
      />
      <TextButton label={t('empty.clear')} onPress={onClear} />
    </EmptyListView>
  );

  return (
    <ResultList
      medicines={medicines}
      searchText={searchText}
      header={renderHeader()}
      empty={
        query.isSuccess && !query.isPlaceholderData ? (
          noMatches
        ) : (
          <QueryFallback query={query} />
        )
      }
      onOpenMedicine={onOpenMedicine}
    />
  );
}
