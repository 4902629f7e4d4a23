import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyListView from '../../../components/EmptyListView';
import IconTile from '../../../components/IconTile';
import Spinner from '../../../components/Spinner';
import { createThemedStyles } from '../../../styles/theme';
import { radius, sizes, spacing } from '../../../styles/tokens';

/** `progress` runs from 0 to 1. At 1 the server is matching the rows. */
export default function UploadProgress({ fileName, progress }) {
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  const isSent = percent >= 100;
  const title = isSent
    ? t('upload.matching')
    : t('upload.sending', { percent });

  return (
    <EmptyListView
      illustration={
        <IconTile
          icon="document-text-outline"
          tone="positive"
          size={sizes.tileLarge}
        />
      }
      title={title}
      message={fileName}
    >
      {isSent ? (
        <Spinner />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </EmptyListView>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.disabledFill,
  },
  fill: { height: spacing.sm, backgroundColor: colors.brandStroke },
}));
