import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import NextPageStatus from '../../../components/NextPageStatus';
import { spacing } from '../../../styles/tokens';

/**
 * Loads the next page of a paginated `query`, and shows its progress or
 * failure.
 */
export default function ShowMoreButton({ query }) {
  const { t } = useTranslation('medicine');

  if (query.data && !query.hasNextPage) {
    return null;
  }
  if (query.isPending || query.isPaused || query.isError) {
    return <NextPageStatus query={query} />;
  }
  return (
    <ActionButton
      label={t('substitutes.showMore')}
      variant="tonal"
      isCompact
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
