import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import QueryFallback from '../../../components/QueryFallback';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useCompany } from '../../../hooks/useCompany';
import { useOwnCity } from '../../../hooks/useOwnCity';
import { useCompanyStockists } from '../../../hooks/useStockists';
import CompanyContacts from './CompanyContacts';
import StockistList from './StockistList';
import StockistSkeleton from './StockistSkeleton';

/**
 * Route params: `companyId`, `medicineName`, and an optional `city` that
 * replaces the user's.
 */
export default function CompanyContactScreen({ navigation, route }) {
  const { t } = useTranslation('medicine');
  const ownCity = useOwnCity();
  const { companyId, medicineName, city = ownCity } = route.params;
  const companyQuery = useCompany(companyId);
  const stockistsQuery = useCompanyStockists(companyId, city.id);
  const company = companyQuery.data;

  return (
    <Screen
      header={
        <ScreenHeader title={t('company.title')} onBack={navigation.goBack} />
      }
      isScrollable={!company}
    >
      <SavedDataBar query={companyQuery} />
      {company ? (
        <StockistList
          query={stockistsQuery}
          header={
            <>
              <CompanyContacts company={company} medicineName={medicineName} />
              <SectionHeader
                title={t('company.stockistsTitle', { city: city.name })}
                caption={t('company.stockistsCaption')}
              />
            </>
          }
          fallback={
            <QueryFallback
              query={stockistsQuery}
              skeleton={<StockistSkeleton />}
              isCompact
            />
          }
          empty={
            <ListItem
              title={t('stockists.emptyTitle', { city: city.name })}
              subtitle={t('company.noStockistsMessage')}
              leading={<IconTile icon="storefront-outline" tone="neutral" />}
            />
          }
          onRefresh={() =>
            Promise.all([
              companyQuery.refetch(),
              stockistsQuery.refetchFirstPage(),
            ])
          }
        />
      ) : (
        <QueryFallback query={companyQuery} />
      )}
    </Screen>
  );
}
