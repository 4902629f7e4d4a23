import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import CityLabel from '../../../components/CityLabel';
import IconButton from '../../../components/IconButton';
import Logo from '../../../components/Logo';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchBar from '../../../components/SearchBar';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMedicineSearch } from '../../../hooks/useMedicineSearch';
import { searchRecorded } from '../../../store/recentSearchesSlice';
import { spacing } from '../../../styles/tokens';
import { normalizeSearchText } from '../../../utils/searchText';
import SavedResults from './SavedResults';
import SearchResults from './SearchResults';
import SearchStart from './SearchStart';

export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const { firm } = useCurrentUser().data;
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const search = useMedicineSearch(text);
  const prefillText = route.params?.query;

  useEffect(() => {
    if (prefillText === undefined) {
      return;
    }
    setText(normalizeSearchText(prefillText));
    if (prefillText === '') {
      // The input cannot take focus until its tab is attached to the window.
      requestAnimationFrame(() => inputRef.current?.focus());
    }
    // Cleared, so that scanning the same pack again prefills again.
    navigation.setParams({ query: undefined });
  }, [navigation, prefillText]);

  const openMedicine = useCallback(
    medicine => {
      Keyboard.dismiss();
      dispatch(searchRecorded(normalizeSearchText(medicine.name)));
      navigation.navigate('Medicine', { medicineId: medicine.id });
    },
    [dispatch, navigation],
  );

  function recordSubmittedText() {
    if (search.isActive) {
      dispatch(searchRecorded(normalizeSearchText(text)));
    }
  }

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate('Scan');
  }

  function renderContent() {
    const start = (
      <SearchStart
        firm={firm}
        onEditFirm={() => navigation.navigate('EditProfile')}
        onScan={openScanner}
        onSelectRecent={setText}
      />
    );
    if (!isOnline || (search.isActive && search.query.isError)) {
      return (
        <SavedResults
          search={search}
          isOnline={isOnline}
          idleFallback={start}
          onOpenMedicine={openMedicine}
        />
      );
    }
    if (!search.isActive) {
      return start;
    }
    return (
      <SearchResults
        search={search}
        onOpenMedicine={openMedicine}
        onScan={openScanner}
        onClear={() => setText('')}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={t('common:appName')}
      leading={<Logo />}
      trailing={<CityLabel city={firm.city} />}
    >
      <SearchBar
        ref={inputRef}
        value={text}
        onChangeText={setText}
        onSubmitEditing={recordSubmittedText}
        placeholder={t('placeholder')}
        emptyAction={
          <IconButton
            icon="scan-outline"
            label={t('openScanner')}
            color="brandText"
            onPress={openScanner}
          />
        }
        style={styles.searchBar}
      />
    </ScreenHeader>
  );

  return <Screen header={header}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
