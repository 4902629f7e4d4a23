import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import Divider from '../../../components/Divider';
import DosageFormTile from '../../../components/DosageFormTile';
import Typography from '../../../components/Typography';
import { sizes, spacing } from '../../../styles/tokens';
import { capitalizeText } from '../../../utils/capitalizeText';
import PricePanel from './PricePanel';

// A longer name would wrap at headline size.
const MAX_HEADLINE_LENGTH = 18;

/** Gives each salt a line, and keeps each number with its unit. */
function formatComposition(composition) {
  return composition.replaceAll(' + ', '\n+ ').replace(/(\d) /g, '$1\u00A0');
}

export default function MedicineSummary({ medicine }) {
  const { t } = useTranslation('medicine');
  const { name, schedule } = medicine;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <DosageFormTile
          form={medicine.form}
          size={sizes.tileLarge}
          style={styles.tile}
        />
        <View style={styles.fill}>
          <Typography
            role="heading"
            variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            weight="black"
          >
            {name}
          </Typography>
          <Typography color="textSupporting">
            {medicine.company.name}
          </Typography>
        </View>
      </View>
      {!medicine.active && (
        <Banner
          icon="warning"
          title={t('inactive.title')}
          message={t('inactive.message')}
        />
      )}
      <PricePanel medicine={medicine} />
      <DetailRow
        label={t('composition')}
        value={formatComposition(medicine.composition)}
      />
      <Divider />
      <DetailRow label={t('pack')} value={capitalizeText(medicine.pack)} />
      {schedule && (
        <>
          <Divider />
          <View style={[styles.row, styles.schedule]}>
            <Badge label={t('schedule', { schedule })} tone="danger" />
            <Typography
              variant="caption"
              color="textSupporting"
              style={styles.scheduleNotice}
            >
              {t('prescriptionNotice')}
            </Typography>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { alignSelf: 'flex-start' },
  fill: { flex: 1 },
  schedule: { flexWrap: 'wrap' },
  scheduleNotice: { flexGrow: 1, flexBasis: '60%' },
});
