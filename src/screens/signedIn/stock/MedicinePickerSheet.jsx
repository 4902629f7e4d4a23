import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import IconTile from '../../../components/IconTile';
import ModalSheet from '../../../components/ModalSheet';
import QueryFallback from '../../../components/QueryFallback';
import RadioOption from '../../../components/RadioOption';
import SearchBar from '../../../components/SearchBar';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import { useMedicineSearch } from '../../../hooks/useMedicineSearch';
import { sizes, spacing } from '../../../styles/tokens';
import { formatRupees } from '../../../utils/formatRupees';
import { describePack } from './describeMedicine';

function EmptyPickerView({ search: { isActive, query } }) {
  const { t } = useTranslation('stock');
  if (isActive && !query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <EmptyListView
      illustration={
        <IconTile icon="search-outline" size={sizes.tileLarge} isRound />
      }
      title={t(isActive ? 'search:empty.title' : 'picker.hintTitle')}
      message={t(isActive ? 'search:empty.message' : 'picker.hint')}
    />
  );
}

/**
 * Searches the catalogue for one medicine, and lists `suggestions` until the user
 * types. It is open while mounted.
 */
export default function MedicinePickerSheet({
  initialText = '',
  suggestions = [],
  getConfirmLabel,
  isLoading,
  onConfirm,
  onSkip,
  ...sheetProps
}) {
  const { t } = useTranslation('stock');
  const [text, setText] = useState(initialText);
  const [selectedId, setSelectedId] = useState(null);
  const search = useMedicineSearch(text);
  const medicines = search.isActive ? search.medicines : suggestions;
  const selectedMedicine = medicines.find(({ id }) => id === selectedId);
  const firstApproximateMatch = medicines.find(
    medicine => medicine.isApproximate,
  );

  function selectMedicine(medicine) {
    Keyboard.dismiss();
    setSelectedId(medicine.id);
  }

  function renderOption({ item: medicine }) {
    return (
      <>
        {medicine === firstApproximateMatch && (
          <SectionHeader title={t('picker.approximate')} />
        )}
        <RadioOption
          label={medicine.name}
          description={`${describePack(medicine)}\n${medicine.company.name}`}
          trailing={
            <Typography variant="label">
              {formatRupees(medicine.mrpPaise)}
            </Typography>
          }
          isSelected={medicine === selectedMedicine}
          onPress={() => selectMedicine(medicine)}
        />
      </>
    );
  }

  return (
    <ModalSheet
      isVisible
      isTall
      footer={
        <ActionButton
          label={
            selectedMedicine
              ? getConfirmLabel(selectedMedicine)
              : t('picker.choose')
          }
          isDisabled={!selectedMedicine}
          isLoading={isLoading}
          onPress={() => onConfirm(selectedMedicine)}
        />
      }
      {...sheetProps}
    >
      <SearchBar
        value={text}
        onChangeText={setText}
        placeholder={t('picker.placeholder')}
        autoFocus={initialText === '' && suggestions.length === 0}
        style={styles.searchBar}
      />
      <FlatList
        data={medicines}
        renderItem={renderOption}
        ListEmptyComponent={<EmptyPickerView search={search} />}
        ListFooterComponent={
          onSkip && <TextButton label={t('review.skipRow')} onPress={onSkip} />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
