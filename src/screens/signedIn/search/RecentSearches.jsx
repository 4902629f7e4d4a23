import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';

export default function RecentSearches({ searchTexts, onSelect, onClear }) {
  const { t } = useTranslation('search');

  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        trailing={
          <TextButton
            label={t('common:clear')}
            aria-label={t('recent.clear')}
            onPress={onClear}
            style={styles.clearButton}
          />
        }
      />
      {searchTexts.map((searchText, index) => (
        <ListItem
          key={searchText}
          title={searchText}
          icon="time-outline"
          isFirst={index === 0}
          isLast={index === searchTexts.length - 1}
          onPress={() => onSelect(searchText)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { justifyContent: 'flex-end' },
});
