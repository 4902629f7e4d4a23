import { StyleSheet, View } from 'react-native';

import Typography from '../../../components/Typography';
import VerifiedBadge from '../../../components/VerifiedBadge';
import { spacing } from '../../../styles/tokens';

export default function FirmName({ firm, variant = 'label' }) {
  return (
    <View style={styles.row}>
      <Typography
        variant={variant}
        weight="bold"
        numberOfLines={1}
        style={styles.name}
      >
        {firm.name}
      </Typography>
      {firm.verified && <VerifiedBadge isIconOnly />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
