import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../styles/tokens';
import ResultRow from './ResultRow';

function groupIntoSections(medicines) {
  return [
    {
      key: 'exact',
      data: medicines.filter(medicine => !medicine.isApproximate),
    },
    {
      key: 'approximate',
      data: medicines.filter(medicine => medicine.isApproximate),
    },
  ].filter(section => section.data.length > 0);
}

export default function ResultList({
  medicines,
  searchText,
  header,
  footer,
  empty,
  onOpenMedicine,
}) {
  const { t } = useTranslation('search');

  return (
    <SectionList
      // A new search starts at the top.
      key={searchText}
      sections={groupIntoSections(medicines)}
      keyExtractor={medicine => medicine.id}
      renderItem={({ item, index, section }) => (
        <ResultRow
          medicine={item}
          searchText={searchText}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={onOpenMedicine}
        />
      )}
      renderSectionHeader={({ section }) =>
        section.key === 'approximate' ? (
          <SectionHeader
            title={t('results.approximateTitle')}
            caption={t('results.approximateCaption')}
          />
        ) : null
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
