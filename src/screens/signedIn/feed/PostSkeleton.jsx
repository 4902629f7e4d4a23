import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import LoadingRegion from '../../../components/LoadingRegion';
import Skeleton from '../../../components/Skeleton';
import { radius, sizes, spacing } from '../../../styles/tokens';

export default function PostSkeleton({ cardCount = 1 }) {
  return (
    <LoadingRegion style={styles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.header}>
            <Skeleton
              width={sizes.tile}
              height={sizes.tile}
              borderRadius={radius.full}
            />
            <View style={styles.byline}>
              <Skeleton width="58%" />
              <Skeleton width="36%" />
            </View>
          </View>
          <Skeleton />
          <Skeleton width="72%" />
        </Card>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  byline: { flex: 1, gap: spacing.sm },
});
