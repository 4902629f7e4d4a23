import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldFrame from '../../../../components/FieldFrame';
import Typography from '../../../../components/Typography';
import { sizes, spacing } from '../../../../styles/tokens';

/** The read-only state of the chosen city. Unlike an input, it wraps a long name. */
export default function StateField({ style }) {
  const { t } = useTranslation('firmForm', { keyPrefix: 'state' });
  const city = useWatch({ name: 'firm.city' });
  const text = city?.state ?? t('placeholder');

  return (
    <FieldFrame label={t('label')} isLabelRaised style={style}>
      <View
        accessible
        aria-label={`${t('label')}, ${text}`}
        style={styles.value}
      >
        <Typography variant="prose" color={city ? 'text' : 'textHint'}>
          {text}
        </Typography>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
