import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import Divider from '../../../components/Divider';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import VerifiedBadge from '../../../components/VerifiedBadge';
import { sizes, spacing } from '../../../styles/tokens';
import { formatAddressLines } from '../../../utils/formatAddressLines';
import { formatPhone } from '../../../utils/formatPhone';

const UNVERIFIED_BADGE_PROPS = {
  pending: { tone: 'caution', icon: 'time' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

export default function ProfileCard({ user, onEdit }) {
  const { t } = useTranslation('profile');
  const { firm } = user;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={firm.name} isOwn size={sizes.tileLarge} />
        <View style={styles.identity}>
          <Typography role="heading" variant="heading">
            {firm.name}
          </Typography>
          <View style={styles.status}>
            {firm.verified ? (
              <VerifiedBadge />
            ) : (
              <Badge
                label={t(`status.${firm.verification}`)}
                {...UNVERIFIED_BADGE_PROPS[firm.verification]}
              />
            )}
            <Typography color="textSupporting">
              {t(`common:firmType.${firm.type}`)}
            </Typography>
          </View>
        </View>
        <TextButton
          label={t('details.edit')}
          aria-label={t('edit.title')}
          icon="create-outline"
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <Divider />
      <View style={styles.details}>
        <DetailRow label={t('details.name')} value={user.name} />
        <DetailRow
          label={t('details.mobile')}
          value={formatPhone(user.phone)}
        />
        {firm.phone !== user.phone && (
          <DetailRow
            label={t('details.businessPhone')}
            value={formatPhone(firm.phone)}
          />
        )}
        <DetailRow
          label={t('details.licence', { count: firm.licenceNumbers.length })}
          value={firm.licenceNumbers.join('\n')}
        />
        {firm.gstin && (
          <DetailRow label={t('details.gstin')} value={firm.gstin} />
        )}
        <DetailRow
          label={t('details.address')}
          value={formatAddressLines(firm).join('\n')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  identity: { flex: 1, alignSelf: 'center', gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  editButton: { minHeight: sizes.tileLarge },
  details: { gap: spacing.sm },
});
