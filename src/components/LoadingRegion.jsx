import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Presents its children to a screen reader as one element named "Loading". */
export default function LoadingRegion(viewProps) {
  const { t } = useTranslation('common');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      {...viewProps}
    />
  );
}
