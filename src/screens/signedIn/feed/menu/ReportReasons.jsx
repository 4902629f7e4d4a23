import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RadioOption from '../../../../components/RadioOption';
import Typography from '../../../../components/Typography';
import { spacing } from '../../../../styles/tokens';

const REASON_KEYS = ['spam', 'misleading', 'illegal', 'advice', 'abusive'];

/** A reason is its label, which the operator reads in the report queue. */
export default function ReportReasons({ selectedReason, onSelect }) {
  const { t } = useTranslation('feed');
  const reasons = REASON_KEYS.map(key => t(`report.reasons.${key}`));

  return (
    <View role="radiogroup" style={styles.list}>
      <Typography variant="caption" weight="bold" color="textSupporting">
        {t('report.reasonLabel')}
      </Typography>
      {reasons.map(reason => (
        <RadioOption
          key={reason}
          label={reason}
          isSelected={reason === selectedReason}
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.sm },
});
