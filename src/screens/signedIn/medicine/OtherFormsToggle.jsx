import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import ListItem from '../../../components/ListItem';
import { spacing } from '../../../styles/tokens';

export default function OtherFormsToggle({ count, isExpanded, onPress }) {
  const { t } = useTranslation('medicine');

  return (
    <ListItem
      title={t('substitutes.otherForms')}
      subtitle={t('substitutes.otherFormCount', { count })}
      trailing={
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSupporting"
        />
      }
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: spacing.md },
});
