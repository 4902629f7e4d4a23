import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CardRow from '../../../components/CardRow';
import IconButton from '../../../components/IconButton';
import Spinner from '../../../components/Spinner';
import { sizes, spacing } from '../../../styles/tokens';
import { formatDaysAgo } from '../../../utils/formatTimeAgo';
import { joinDetails } from '../../../utils/joinDetails';
import MedicineLabel from './MedicineLabel';

function ListingRow({
  listing: { medicine, updatedAt },
  onRemove,
  ...rowProps
}) {
  const { t } = useTranslation('stock');
  const [isRemoving, setIsRemoving] = useState(false);
  const age = t('list.updated', { age: formatDaysAgo(updatedAt) });

  async function handleRemove() {
    setIsRemoving(true);
    await onRemove(medicine);
    setIsRemoving(false);
  }

  return (
    <CardRow {...rowProps}>
      <MedicineLabel
        form={medicine.form}
        title={medicine.name}
        details={joinDetails(medicine.company.name, age)}
      />
      {isRemoving ? (
        <Spinner style={styles.action} />
      ) : (
        <IconButton
          icon="trash-outline"
          label={t('list.remove', { name: medicine.name })}
          color="textSupporting"
          size={sizes.icon}
          onPress={handleRemove}
          style={styles.action}
        />
      )}
    </CardRow>
  );
}

export default memo(ListingRow);

const styles = StyleSheet.create({
  action: {
    width: sizes.touchTarget,
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
});
