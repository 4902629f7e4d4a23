import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import { radius, spacing } from '../../../styles/tokens';

export default function FirmSkeleton() {
  return (
    <>
      <Card style={styles.identity}>
        <Skeleton width={72} height={72} borderRadius={radius.full} />
        <Skeleton width="60%" height={20} />
        <Skeleton width="40%" height={16} />
      </Card>
      <SkeletonRows rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: spacing.xxl,
  },
});
