import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../styles/tokens';
import CardRow from './CardRow';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

export default function SkeletonRows({ rowCount = 5, hasTile = true, style }) {
  return (
    <LoadingRegion style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <CardRow
          key={index}
          isFirst={index === 0}
          isLast={index === rowCount - 1}
        >
          {hasTile && (
            <Skeleton
              width={sizes.tile}
              height={sizes.tile}
              borderRadius={radius.control}
            />
          )}
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </View>
        </CardRow>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
});
