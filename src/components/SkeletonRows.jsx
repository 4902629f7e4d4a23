import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../styles/tokens';
import CardRow from './CardRow';
import Skeleton from './Skeleton';

export default function SkeletonRows({ rowCount = 5, hasTile = true, style }) {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
});
