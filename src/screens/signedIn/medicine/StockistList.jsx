import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import PaginatedList from '../../../components/PaginatedList';
import { useOpenFirm } from '../../../hooks/useOpenFirm';
import StockistCard from './StockistCard';
import StockistSkeleton from './StockistSkeleton';

export default function StockistList(listProps) {
  const { t } = useTranslation('medicine');
  const openFirm = useOpenFirm();

  return (
    <PaginatedList
      keyExtractor={stockist => stockist.firm.id}
      renderItem={({ item }) => (
        <StockistCard stockist={item} onOpenFirm={openFirm} />
      )}
      hasGaps
      skeleton={<StockistSkeleton />}
      footer={<Notice text={t('stockists.notice')} />}
      {...listProps}
    />
  );
}
