import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardRow from '../../../components/CardRow';
import DosageFormTile from '../../../components/DosageFormTile';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';
import { capitalizeText } from '../../../utils/capitalizeText';
import { formatPack } from '../../../utils/formatPack';
import { formatRupees } from '../../../utils/formatRupees';
import { matchesSearchText } from '../../../utils/searchText';
import HighlightedText from './HighlightedText';

// A longer list of strengths reads better beside its salts, on the next line.
const MAX_STRENGTH_LENGTH = 26;

function formatStrengthAndForm({ strength, form }) {
  const visibleStrength = strength.length > MAX_STRENGTH_LENGTH ? '' : strength;
  return capitalizeText(`${visibleStrength} ${form}`.trim());
}

function ResultRow({ medicine, searchText, isFirst, isLast, onPress }) {
  const { t } = useTranslation('medicine');
  const isSaltMatch =
    !matchesSearchText(medicine.name, searchText) &&
    matchesSearchText(medicine.composition, searchText);

  return (
    <CardRow
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => onPress(medicine)}
    >
      <DosageFormTile form={medicine.form} style={styles.tile} />
      <View style={styles.details}>
        <View style={styles.line}>
          <HighlightedText
            variant="label"
            text={medicine.name}
            searchText={searchText}
            style={styles.fill}
          />
          <View style={styles.price}>
            <Typography variant="caption" color="textSupporting">
              {t('mrp')}
            </Typography>
            <Typography variant="label" weight="black">
              {formatRupees(medicine.mrpPaise)}
            </Typography>
          </View>
        </View>
        <View style={styles.line}>
          <Typography style={styles.fill}>
            {formatStrengthAndForm(medicine)}
          </Typography>
          <Typography
            variant="caption"
            color="textSupporting"
            numberOfLines={1}
            style={styles.pack}
          >
            {formatPack(medicine.pack)}
          </Typography>
        </View>
        <HighlightedText
          variant="caption"
          text={medicine.composition}
          searchText={isSaltMatch ? searchText : ''}
        />
        <Typography variant="caption" color="textSupporting" numberOfLines={1}>
          {medicine.company.name}
        </Typography>
      </View>
    </CardRow>
  );
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', marginTop: spacing.xs },
  details: { flex: 1, gap: spacing.xs / 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // With large text, the price wraps below instead of squeezing the name.
  fill: { flexGrow: 1, flexBasis: '50%' },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  pack: { maxWidth: '46%' },
});
