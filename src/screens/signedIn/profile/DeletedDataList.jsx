import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Typography from '../../../components/Typography';
import { useStockSummary } from '../../../hooks/useStockList';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

function DataRow({ icon, text }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSupporting" />
      <Typography variant="prose" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

function FirmDataRows() {
  const { t } = useTranslation('profile', { keyPrefix: 'delete.items' });
  const count = useStockSummary().data?.totalCount;
  const stockText = count ? t('countedStock', { count }) : t('stock');

  return (
    <>
      <DataRow icon="person-outline" text={t('profile')} />
      <DataRow icon="cube-outline" text={stockText} />
      <DataRow icon="chatbubbles-outline" text={t('posts')} />
      <DataRow icon="notifications-outline" text={t('notifications')} />
    </>
  );
}

/** What deleting the account removes, which is less before Firm setup. */
export default function DeletedDataList({ hasFirm }) {
  const { t } = useTranslation('profile', { keyPrefix: 'delete.items' });
  const styles = useStyles();

  return (
    <View style={styles.list}>
      {hasFirm ? (
        <FirmDataRows />
      ) : (
        <>
          <DataRow icon="person-outline" text={t('account')} />
          <DataRow icon="call-outline" text={t('phone')} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
