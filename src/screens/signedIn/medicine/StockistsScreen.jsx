import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import FooterBar from '../../../components/FooterBar';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useMedicine } from '../../../hooks/useMedicine';
import { useOwnCity } from '../../../hooks/useOwnCity';
import { useMedicineStockists } from '../../../hooks/useStockists';
import { spacing } from '../../../styles/tokens';
import CityPickerSheet from '../firm/CityPickerSheet';
import CompanyContactButton from './CompanyContactButton';
import NoStockistsView from './NoStockistsView';
import StockistFilterBar from './StockistFilterBar';
import StockistList from './StockistList';

/**
 * Route params: `medicineId`, and an optional `city` that replaces the user's.
 */
export default function StockistsScreen({ navigation, route }) {
  const { t } = useTranslation('medicine');
  const { medicineId } = route.params;
  const ownCity = useOwnCity();
  const [city, setCity] = useState(route.params.city ?? ownCity);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const medicine = useMedicine(medicineId, { refetchOnMount: false }).data;
  const query = useMedicineStockists(medicineId, city.id);
  const count = query.data?.pages[0].totalCount;

  function openCityPicker() {
    setIsPickerVisible(true);
  }

  const header = (
    <ScreenHeader title={t('stockists.title')} onBack={navigation.goBack}>
      <StockistFilterBar
        medicine={medicine}
        cityName={city.name}
        onChangeCity={openCityPicker}
      />
    </ScreenHeader>
  );
  const footer = count === 0 && (
    <FooterBar isRow>
      {medicine && <CompanyContactButton medicine={medicine} city={city} />}
      <ActionButton
        label={t('stockists.changeCity')}
        icon="location-outline"
        onPress={openCityPicker}
      />
    </FooterBar>
  );
  const listHeader = count > 0 && (
    <SectionHeader
      title={t('stockists.count', { count, city: city.name })}
      caption={t('stockists.order')}
      style={styles.listHeader}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SavedDataBar query={query} />
      {count === 0 ? (
        <NoStockistsView
          medicineId={medicineId}
          city={city}
          onRefresh={query.refetch}
        />
      ) : (
        <StockistList key={city.id} query={query} header={listHeader} />
      )}
      <CityPickerSheet
        isVisible={isPickerVisible}
        selectedCityId={city.id}
        onSelect={setCity}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginTop: -spacing.lg },
});
