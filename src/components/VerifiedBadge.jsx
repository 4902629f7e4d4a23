import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../styles/tokens';
import Badge from './Badge';
import Icon from './Icon';

export default function VerifiedBadge({ isIconOnly = false, style }) {
  const { t } = useTranslation('common');

  if (isIconOnly) {
    return (
      <View accessible role="img" aria-label={t('verified')} style={style}>
        <Icon name="shield-checkmark" size={sizes.iconSmall} color="positive" />
      </View>
    );
  }
  return (
    <Badge
      label={t('verified')}
      tone="positive"
      icon="shield-checkmark"
      style={style}
    />
  );
}
