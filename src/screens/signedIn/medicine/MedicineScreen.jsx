import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import FooterBar from '../../../components/FooterBar';
import Notice from '../../../components/Notice';
import QueryFallback from '../../../components/QueryFallback';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useMedicine } from '../../../hooks/useMedicine';
import CompanyContactButton from './CompanyContactButton';
import MedicineDetails from './MedicineDetails';
import MedicineSkeleton from './MedicineSkeleton';

export default function MedicineScreen({ navigation, route }) {
  const { t } = useTranslation('medicine');
  const { medicineId } = route.params;
  const query = useMedicine(medicineId);
  const medicine = query.data;

  const openSubstitute = useCallback(
    substitute => navigation.push('Medicine', { medicineId: substitute.id }),
    [navigation],
  );

  const footer = medicine && (
    <FooterBar isRow notice={<Notice text={t('adviceNotice')} isCentered />}>
      <CompanyContactButton medicine={medicine} />
      <ActionButton
        label={t('stockists.title')}
        icon="storefront-outline"
        onPress={() => navigation.navigate('Stockists', { medicineId })}
      />
    </FooterBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={footer}
      isScrollable={!medicine}
    >
      <SavedDataBar query={query} />
      {medicine ? (
        <MedicineDetails
          medicine={medicine}
          onOpenSubstitute={openSubstitute}
        />
      ) : (
        <QueryFallback query={query} skeleton={<MedicineSkeleton />} />
      )}
    </Screen>
  );
}
