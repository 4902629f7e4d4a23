import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectionRetry } from '../hooks/useConnectionRetry';
import { sizes, spacing } from '../styles/tokens';
import Spinner from './Spinner';
import TextButton from './TextButton';
import Typography from './Typography';

/**
 * The end of a list whose paginated `query` has a further page: loading, failed
 * or offline.
 */
export default function NextPageStatus({ query, skeleton }) {
  const { t } = useTranslation('common');
  const retryConnection = useConnectionRetry(query.fetchNextPage);

  if (query.isPaused || (query.isError && !query.isFetching)) {
    return (
      <View style={styles.row}>
        <Typography color="textSupporting">
          {t('loadError.nextPage')}
        </Typography>
        <TextButton label={t('loadError.action')} onPress={retryConnection} />
      </View>
    );
  }
  return skeleton ?? <Spinner style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
