import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CallButton from '../../../components/CallButton';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import Typography from '../../../components/Typography';
import { sizes, spacing } from '../../../styles/tokens';
import { formatPhone } from '../../../utils/formatPhone';

export default function CompanyContacts({
  company: { name, contacts },
  medicineName,
}) {
  const { t } = useTranslation('medicine');

  return (
    <>
      <Card style={styles.summary}>
        <IconTile
          icon="business-outline"
          size={sizes.tileLarge}
          style={styles.tile}
        />
        <View style={styles.fill}>
          <Typography role="heading" variant="title">
            {name}
          </Typography>
          <Typography color="textSupporting">
            {t('company.markets', { medicineName })}
          </Typography>
        </View>
      </Card>
      <SectionHeader
        title={t('company.contactCount', { count: contacts.length })}
      />
      {contacts.map(({ role, phone }, index) => (
        <ListItem
          key={`${role}:${phone}`}
          title={role}
          subtitle={formatPhone(phone)}
          trailing={<CallButton name={role} phone={phone} isCompact />}
          isFirst={index === 0}
          isLast={index === contacts.length - 1}
          style={styles.contact}
        />
      ))}
      {contacts.length > 0 ? (
        <Notice text={t('common:call.notice')} style={styles.notice} />
      ) : (
        <ListItem
          title={t('company.noContactsTitle')}
          subtitle={t('company.noContactsMessage')}
          leading={<IconTile icon="call-outline" tone="neutral" />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { alignSelf: 'flex-start' },
  fill: { flex: 1 },
  contact: { paddingVertical: spacing.lg },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});
