import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import FooterBar from '../../../components/FooterBar';
import EmptyStockIllustration from '../../../components/illustrations/EmptyStockIllustration';
import NoResultsIllustration from '../../../components/illustrations/NoResultsIllustration';
import PaginatedList from '../../../components/PaginatedList';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchBar from '../../../components/SearchBar';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useStockList } from '../../../hooks/useStockList';
import { spacing } from '../../../styles/tokens';
import { normalizeSearchText } from '../../../utils/searchText';
import ListingRow from './ListingRow';
import MedicinePickerSheet from './MedicinePickerSheet';
import StockListHeader from './StockListHeader';
import { useListingActions } from './useListingActions';

function EmptyStockView({ isFiltered }) {
  const { t } = useTranslation('stock');
  return isFiltered ? (
    <EmptyListView
      illustration={<NoResultsIllustration />}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    />
  ) : (
    <EmptyListView
      illustration={<EmptyStockIllustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );
}

export default function StockListScreen({ navigation }) {
  const { t } = useTranslation('stock');
  const [text, setText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const searchText = useDebouncedValue(normalizeSearchText(text));
  const query = useStockList(searchText);
  const { addMedicine, removeMedicine, isAdding } = useListingActions();
  const isFiltered = searchText !== '';
  const closePicker = () => setIsPickerOpen(false);

  function openPicker() {
    // On Android, a sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function renderListing({ item, index }) {
    return (
      <ListingRow
        listing={item}
        isFirst={index === 0}
        isLast={index === query.items.length - 1}
        onRemove={removeMedicine}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('list.title')} onBack={navigation.goBack}>
          <SearchBar
            value={text}
            onChangeText={setText}
            placeholder={t('list.searchPlaceholder')}
            style={styles.searchBar}
          />
        </ScreenHeader>
      }
      footer={
        <FooterBar>
          <ActionButton label={t('list.add')} icon="add" onPress={openPicker} />
        </FooterBar>
      }
    >
      <SavedDataBar query={query} />
      <PaginatedList
        key={searchText}
        query={query}
        keyExtractor={listing => listing.medicine.id}
        renderItem={renderListing}
        header={
          !isFiltered &&
          query.data && (
            <StockListHeader
              totalCount={query.data.pages[0].totalCount}
              onImport={() => navigation.navigate('StockImport')}
            />
          )
        }
        empty={<EmptyStockView isFiltered={isFiltered} />}
      />
      {isPickerOpen && (
        <MedicinePickerSheet
          title={t('list.add')}
          initialText={text}
          getConfirmLabel={({ name }) => t('list.addNamed', { name })}
          isLoading={isAdding}
          onConfirm={medicine => addMedicine(medicine, closePicker)}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
