import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import TextButton from '../../../components/TextButton';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/joinDetails';
import { describeMedicine } from './describeMedicine';
import MedicineLabel from './MedicineLabel';
import RowSource from './RowSource';

const NAMED_CANDIDATE_COUNT = 2;

function summarizeCandidates(candidates, t) {
  if (candidates.length === 1) {
    return {
      title: candidates[0].name,
      details: describeMedicine(candidates[0]),
    };
  }
  const namedCandidates = candidates.slice(0, NAMED_CANDIDATE_COUNT);
  const names = new Set(namedCandidates.map(({ name }) => name));
  const companyNames = new Set(
    namedCandidates.map(({ company }) => company.name),
  );
  const count = candidates.length - namedCandidates.length;
  return {
    title: [...names].join(t('review.alternativeSeparator')),
    details: joinDetails(
      ...companyNames,
      count > 0 && t('review.moreCandidates', { count }),
    ),
  };
}

function ReviewCard({ row, onChoose, onSkip, onOpenPicker }) {
  const { t } = useTranslation('stock');
  const { candidates, reviewReason, text } = row;
  const pickerAction = reviewReason.startsWith('strength')
    ? 'chooseStrength'
    : 'chooseMedicine';

  function getLabelProps(actionName) {
    const action = t(`review.${actionName}`);
    return {
      label: action,
      'aria-label': t('review.rowAction', { action, text }),
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowSource row={row} />
        <Badge tone="caution" label={t(`review.reasons.${reviewReason}`)} />
      </View>
      <Divider />
      <View style={styles.row}>
        <MedicineLabel
          form={candidates[0].form}
          {...summarizeCandidates(candidates, t)}
        />
      </View>
      <View style={styles.row}>
        <TextButton {...getLabelProps('skip')} onPress={() => onSkip(row)} />
        {candidates.length === 1 ? (
          <>
            <ActionButton
              {...getLabelProps('change')}
              variant="outline"
              isCompact
              onPress={() => onOpenPicker(row)}
              style={styles.action}
            />
            <ActionButton
              {...getLabelProps('confirm')}
              variant="tonal"
              icon="checkmark"
              isCompact
              onPress={() => onChoose(row, candidates[0])}
              style={styles.action}
            />
          </>
        ) : (
          <ActionButton
            {...getLabelProps(pickerAction)}
            variant="tonal"
            isCompact
            onPress={() => onOpenPicker(row)}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

export default memo(ReviewCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
