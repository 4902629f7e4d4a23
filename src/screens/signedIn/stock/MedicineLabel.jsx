import { StyleSheet, View } from 'react-native';

import DosageFormTile from '../../../components/DosageFormTile';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';

export default function MedicineLabel({ form, title, details }) {
  return (
    <View style={styles.label}>
      <DosageFormTile form={form} />
      <View style={styles.text}>
        <Typography variant="label">{title}</Typography>
        <Typography variant="caption" color="textSupporting">
          {details}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
