import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import PaginatedList from '../../../components/PaginatedList';
import StockistCard from './StockistCard';
import StockistSkeleton from './StockistSkeleton';

export default function StockistList(listProps) {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();
  const openFirm = useCallback(
    firm => navigation.navigate('Firm', { firmId: firm.id }),
    [navigation],
  );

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
