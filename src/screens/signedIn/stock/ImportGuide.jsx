import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyListView from '../../../components/EmptyListView';
import IconTile from '../../../components/IconTile';
import EmptyStockIllustration from '../../../components/illustrations/EmptyStockIllustration';
import ListItem from '../../../components/ListItem';
import { spacing } from '../../../styles/tokens';

const STEPS = [
  { name: 'export', icon: 'document-text-outline' },
  { name: 'review', icon: 'checkmark-done' },
  { name: 'privacy', icon: 'lock-closed-outline' },
];

export default function ImportGuide({ maxFileMegabytes }) {
  const { t } = useTranslation('stock');

  return (
    <>
      <EmptyListView
        illustration={<EmptyStockIllustration />}
        title={t('upload.heading')}
        style={styles.heading}
      />
      {STEPS.map(({ name, icon }, index) => (
        <ListItem
          key={name}
          title={t(`upload.${name}Title`)}
          subtitle={t(`upload.${name}Message`, { size: maxFileMegabytes })}
          leading={<IconTile icon={icon} tone="positive" />}
          isFirst={index === 0}
          isLast={index === STEPS.length - 1}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0, paddingTop: spacing.lg },
});
