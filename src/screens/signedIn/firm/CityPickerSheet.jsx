import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyListView from '../../../components/EmptyListView';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import ModalSheet from '../../../components/ModalSheet';
import PaginatedList from '../../../components/PaginatedList';
import SavedDataBar from '../../../components/SavedDataBar';
import SearchBar from '../../../components/SearchBar';
import SkeletonRows from '../../../components/SkeletonRows';
import { useCities } from '../../../hooks/useCities';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { sizes, spacing } from '../../../styles/tokens';
import { normalizeSearchText } from '../../../utils/searchText';

// Mounted only while the sheet is open, so each opening starts with an empty search.
function CitySearch({ selectedCityId, onSelect }) {
  const { t } = useTranslation('firm');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(normalizeSearchText(text));
  const query = useCities(searchText);

  function renderCity({ item: city }) {
    const isSelected = city.id === selectedCityId;
    return (
      <ListItem
        title={city.name}
        subtitle={city.state}
        aria-label={`${city.name}, ${city.state}`}
        aria-selected={isSelected}
        accessibilityHint={undefined}
        icon="location-outline"
        trailing={
          isSelected ? (
            <Icon
              name="checkmark-circle"
              size={sizes.iconLarge}
              color="brandStroke"
            />
          ) : null
        }
        isHighlighted={isSelected}
        isFirst={false}
        isLast={false}
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <>
      <SearchBar
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={t('cityPicker.placeholder')}
        style={styles.searchBar}
      />
      <SavedDataBar query={query} />
      <PaginatedList
        key={searchText}
        query={query}
        renderItem={renderCity}
        skeleton={<SkeletonRows hasTile={false} />}
        empty={
          <EmptyListView
            illustration={
              <IconTile
                icon="location-outline"
                size={sizes.tileLarge}
                isRound
              />
            }
            title={t('cityPicker.emptyTitle')}
            message={t('cityPicker.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** Calls `onSelect` with `{id, name, state}`, and then `onClose`. */
export default function CityPickerSheet({
  isVisible,
  selectedCityId,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation('firm');

  function selectCity(city) {
    onSelect(city);
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('cityPicker.title')}
      isTall
    >
      <CitySearch selectedCityId={selectedCityId} onSelect={selectCity} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { padding: 0 },
});
