import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../styles/tokens';

/**
 * The heading of the first substitute group, or the reason why that group is
 * empty.
 */
export default function SameFormHeader({ medicine }) {
  const { t } = useTranslation('medicine');
  const count = medicine.substituteCount;

  if (medicine.isCompositionIncomplete) {
    return (
      <Banner
        icon="warning"
        title={t('incompleteComposition.title')}
        message={t('incompleteComposition.message')}
        style={styles.banner}
      />
    );
  }
  if (count === 0) {
    return (
      <>
        <SectionHeader title={t('substitutes.title')} />
        <ListItem
          title={t('substitutes.emptyTitle')}
          subtitle={t('substitutes.emptyMessage')}
          leading={<IconTile icon="swap-horizontal-outline" tone="neutral" />}
        />
      </>
    );
  }
  return (
    <SectionHeader
      title={t('substitutes.count', { count })}
      caption={t('substitutes.order')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
