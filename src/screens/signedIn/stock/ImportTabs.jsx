import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';
import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { radius, sizes, spacing } from '../../../styles/tokens';
import { formatCount } from '../../../utils/formatCount';

const TABS = [
  { status: 'matched', icon: 'checkmark-circle', color: 'positive' },
  { status: 'needs_review', icon: 'alert-circle', color: 'caution' },
  { status: 'not_found', icon: 'close-circle', color: 'danger' },
];

function StatusTab({ tab, rowCount, isSelected, onSelect }) {
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const label = t(`review.tabs.${tab.status}`);

  return (
    <Surface
      role="tab"
      aria-label={`${label}, ${rowCount}`}
      aria-selected={isSelected}
      onPress={() => onSelect(tab.status)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View style={styles.count}>
        <Icon name={tab.icon} size={sizes.iconSmall} color={tab.color} />
        <Typography variant="heading">{formatCount(rowCount)}</Typography>
      </View>
      <Typography weight={isSelected ? 'bold' : 'regular'} align="center">
        {label}
      </Typography>
    </Surface>
  );
}

export default function ImportTabs({
  fileName,
  rowCount,
  groups,
  selectedStatus,
  onSelect,
}) {
  const { t } = useTranslation('stock');
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name="document-text-outline" color="textSupporting" />
        <Typography weight="bold" numberOfLines={1} style={styles.fileName}>
          {fileName}
        </Typography>
        <Typography color="textSupporting">
          {t('review.rowCount', { count: rowCount })}
        </Typography>
      </View>
      <View role="tablist" style={styles.row}>
        {TABS.map(tab => (
          <StatusTab
            key={tab.status}
            tab={tab}
            rowCount={groups[tab.status].length}
            isSelected={tab.status === selectedStatus}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  fileName: { flex: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors.chipOutline,
  },
  selectedTab: {
    backgroundColor: colors.brandTint,
    borderColor: colors.brandStroke,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
