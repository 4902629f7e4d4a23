import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import VerificationBanner from '../../../components/VerificationBanner';
import {
  recentSearchesCleared,
  selectRecentSearches,
} from '../../../store/recentSearchesSlice';
import { spacing } from '../../../styles/tokens';
import FirstUseGuide from './FirstUseGuide';
import RecentSearches from './RecentSearches';
import ScanCard from './ScanCard';

/** The content of Search before anything is typed. */
export default function SearchStart({
  firm,
  onEditFirm,
  onScan,
  onSelectRecent,
}) {
  const dispatch = useDispatch();
  const recentSearches = useSelector(selectRecentSearches);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <VerificationBanner
        firm={firm}
        onEdit={onEditFirm}
        style={styles.banner}
      />
      <ScanCard onPress={onScan} />
      {recentSearches.length > 0 ? (
        <RecentSearches
          searchTexts={recentSearches}
          onSelect={onSelectRecent}
          onClear={() => dispatch(recentSearchesCleared())}
        />
      ) : (
        <FirstUseGuide city={firm.city} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  banner: { marginBottom: spacing.md },
});
