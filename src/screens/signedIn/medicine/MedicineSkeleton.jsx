import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import { radius, sizes, spacing } from '../../../styles/tokens';

export default function MedicineSkeleton() {
  return (
    <View style={styles.column}>
      <Card style={styles.column}>
        <View style={styles.titleRow}>
          <Skeleton
            width={sizes.tileLarge}
            height={sizes.tileLarge}
            borderRadius={radius.control}
          />
          <View style={styles.title}>
            <Skeleton width="70%" height={20} />
            <Skeleton width="45%" />
          </View>
        </View>
        <Skeleton height={76} borderRadius={radius.control} />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
      <Skeleton width="35%" height={16} />
      <SkeletonRows rowCount={4} hasTile={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.md },
});
