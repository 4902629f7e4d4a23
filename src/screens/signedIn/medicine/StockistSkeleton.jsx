import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import LoadingRegion from '../../../components/LoadingRegion';
import Skeleton from '../../../components/Skeleton';
import { radius, sizes, spacing } from '../../../styles/tokens';

const CARD_COUNT = 3;

export default function StockistSkeleton() {
  return (
    <LoadingRegion style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.lines}>
            <Skeleton width="80%" height={16} />
            <Skeleton width="60%" />
            <Skeleton width="40%" height={24} borderRadius={radius.chip} />
          </View>
          <Skeleton
            width={88}
            height={sizes.touchTarget}
            borderRadius={radius.control}
          />
        </Card>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row' },
  lines: { flex: 1, gap: spacing.md },
});
