import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';

/** A row as the imported file has it. `children` follow its text. */
export default function RowSource({ row, children }) {
  const { t } = useTranslation('stock');

  return (
    <View style={styles.source}>
      <Typography variant="caption" color="textSupporting">
        {t('review.rowNumber', { number: row.rowNumber })}
      </Typography>
      <Typography weight="bold">{row.text}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1, flexBasis: '50%', gap: spacing.xs / 2 },
});
