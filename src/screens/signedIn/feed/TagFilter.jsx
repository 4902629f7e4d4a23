import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../../components/Chip';
import { spacing } from '../../../styles/tokens';
import { POST_TAGS } from './postTags';

/** A `selectedTag` of null stands for all posts. */
export default function TagFilter({ selectedTag, onSelect }) {
  const { t } = useTranslation('feed');

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {[null, ...POST_TAGS].map(tag => (
        <Chip
          key={tag ?? 'all'}
          role="radio"
          label={t(`tags.${tag ?? 'all'}`)}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
