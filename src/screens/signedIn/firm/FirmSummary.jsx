import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import Typography from '../../../components/Typography';
import VerifiedBadge from '../../../components/VerifiedBadge';
import { spacing } from '../../../styles/tokens';
import { formatAddressLines } from '../../../utils/formatAddressLines';
import { formatPhone } from '../../../utils/formatPhone';

const AVATAR_SIZE = 72;

export default function FirmSummary({ firm, isOwn }) {
  const { t } = useTranslation('firm');
  const [streetLine, cityLine] = formatAddressLines(firm);

  return (
    <>
      <Card style={styles.identity}>
        <Avatar name={firm.name} isOwn={isOwn} size={AVATAR_SIZE} />
        <Typography role="heading" variant="title" align="center">
          {firm.name}
        </Typography>
        <View style={styles.status}>
          {firm.verified ? (
            <VerifiedBadge />
          ) : (
            <Badge label={t('notVerified')} tone="caution" />
          )}
          <Typography color="textSupporting">
            {t(`common:firmType.${firm.type}`)}
          </Typography>
        </View>
      </Card>
      <View>
        <ListItem
          title={formatPhone(firm.phone)}
          subtitle={t('phone')}
          leading={<IconTile icon="call-outline" />}
          isLast={false}
        />
        <ListItem
          title={streetLine}
          subtitle={cityLine}
          leading={<IconTile icon="location-outline" />}
          isFirst={false}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
