import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CallButton from '../../../components/CallButton';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Surface from '../../../components/Surface';
import Typography from '../../../components/Typography';
import VerifiedBadge from '../../../components/VerifiedBadge';
import { spacing } from '../../../styles/tokens';
import { countCalendarDaysSince } from '../../../utils/dates';
import { formatDaysAgo } from '../../../utils/formatTimeAgo';
import { joinDetails } from '../../../utils/joinDetails';

const STALE_AFTER_DAYS = 30;

function StockistCard({ stockist: { firm, updatedAt }, onOpenFirm }) {
  const { t } = useTranslation('medicine');
  const isStale = countCalendarDaysSince(updatedAt) > STALE_AFTER_DAYS;

  return (
    <Card style={styles.card}>
      {/* Behind the content, because a screen reader cannot reach a button inside a button. */}
      <Surface
        aria-label={firm.name}
        accessibilityHint={t('stockists.openFirm')}
        onPress={() => onOpenFirm(firm)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.titleRow}>
        <View style={styles.firm}>
          <Typography variant="label">{firm.name}</Typography>
          <Typography color="textSupporting">
            {joinDetails(t(`common:firmType.${firm.type}`), firm.area)}
          </Typography>
        </View>
        <CallButton name={firm.name} phone={firm.phone} isCompact />
      </View>
      <View style={styles.statusRow}>
        {firm.verified && <VerifiedBadge />}
        <Notice
          text={t('stockists.updated', { age: formatDaysAgo(updatedAt) })}
          icon={isStale ? 'alert-circle-outline' : 'time-outline'}
          color={isStale ? 'caution' : 'textSupporting'}
          style={styles.age}
        />
      </View>
    </Card>
  );
}

export default memo(StockistCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  firm: { flex: 1, gap: spacing.xs, pointerEvents: 'none' },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  age: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
