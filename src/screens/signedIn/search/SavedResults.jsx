import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import LoadErrorView from '../../../components/LoadErrorView';
import Notice from '../../../components/Notice';
import OfflineBar from '../../../components/OfflineBar';
import SectionHeader from '../../../components/SectionHeader';
import { useSavedResults } from '../../../hooks/useSavedResults';
import { spacing } from '../../../styles/tokens';
import { formatClockTime } from '../../../utils/dates';
import { formatDaysAgo } from '../../../utils/formatTimeAgo';
import { isSearchable } from '../../../utils/searchText';
import ResultList from './ResultList';

/**
 * The content of Search while offline or after a failed request. `idleFallback`
 * is shown when nothing is typed and nothing is saved.
 */
export default function SavedResults({
  search,
  isOnline,
  idleFallback,
  onOpenMedicine,
}) {
  const { t } = useTranslation('search');
  const searchText =
    search.isActive && isSearchable(search.searchText) ? search.searchText : '';
  const matchingResults = useSavedResults(searchText);
  const latestResults = useSavedResults('');
  const hasMatch = matchingResults.medicines.length > 0;
  const { medicines, savedAt } =
    hasMatch || isOnline ? matchingResults : latestResults;
  const hasRows = medicines.length > 0;

  function retrySearch() {
    if (searchText) {
      search.query.refetch();
    }
  }

  const header = hasRows ? (
    <>
      {!hasMatch && (
        <Banner
          tone="info"
          title={t('saved.noMatchTitle', { searchText })}
          message={t('saved.noMatchMessage')}
          style={styles.message}
        />
      )}
      <SectionHeader
        title={t('saved.title')}
        caption={t('saved.time', {
          day: formatDaysAgo(savedAt),
          time: formatClockTime(savedAt),
        })}
      />
    </>
  ) : null;

  return (
    <>
      {(hasRows || !isOnline) && (
        <OfflineBar
          message={isOnline ? t('errors:connection.title') : undefined}
          onRetry={retrySearch}
        />
      )}
      {hasRows || search.isActive ? (
        <ResultList
          medicines={medicines}
          searchText={hasMatch ? searchText : ''}
          header={header}
          footer={
            hasRows ? (
              <Notice text={t('saved.notice')} style={styles.message} />
            ) : null
          }
          empty={
            <LoadErrorView
              error={search.query.error}
              isOffline={!isOnline}
              onRetry={retrySearch}
            />
          }
          onOpenMedicine={onOpenMedicine}
        />
      ) : (
        idleFallback
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.md },
});
