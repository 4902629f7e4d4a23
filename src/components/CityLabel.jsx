import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

export default function CityLabel({ city }) {
  const { t } = useTranslation('common');

  return (
    <View accessible aria-label={t('yourCity', { city })} style={styles.row}>
      <Icon
        name="location-outline"
        size={sizes.iconSmall}
        color="textSupporting"
      />
      <Typography
        weight="bold"
        color="textSupporting"
        numberOfLines={1}
        style={styles.name}
      >
        {city}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
