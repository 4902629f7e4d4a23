import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import { useStockSummary } from '../../../hooks/useStockList';
import { formatDaysAgo } from '../../../utils/formatTimeAgo';

export default function StockListItem({ onPress }) {
  const { t } = useTranslation('profile', { keyPrefix: 'stock' });
  const { data: summary } = useStockSummary();

  function describeStock() {
    if (!summary) {
      return t('unknown');
    }
    if (summary.totalCount === 0) {
      return t('empty');
    }
    return t('summary', {
      count: summary.totalCount,
      age: formatDaysAgo(summary.updatedAt),
    });
  }

  return (
    <ListItem
      title={t('title')}
      subtitle={describeStock()}
      leading={<IconTile icon="cube-outline" />}
      onPress={onPress}
    />
  );
}
