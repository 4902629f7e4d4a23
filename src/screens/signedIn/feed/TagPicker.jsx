import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';
import { POST_TAGS } from './postTags';

/** Pressing the selected tag clears it. */
export default function TagPicker({ selectedTag, isDisabled, onSelect }) {
  const { t } = useTranslation('feed');

  return (
    <View>
      <Typography variant="caption" weight="bold" color="textSupporting">
        {t('compose.tagLabel')}
      </Typography>
      <View style={styles.row}>
        {POST_TAGS.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`tags.${tag}`)}
            icon={tag === selectedTag ? 'checkmark' : undefined}
            isSelected={tag === selectedTag}
            disabled={isDisabled}
            onPress={() => onSelect(tag === selectedTag ? null : tag)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
