import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { showToast } from '../../../components/ToastHost';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useConfirmStock } from '../../../hooks/useStockList';
import { spacing } from '../../../styles/tokens';
import { getStockVisibility } from '../../../utils/getStockVisibility';

function ConfirmStockItem() {
  const { t } = useTranslation('stock');
  const showFailureToast = useFailureToast();
  const confirmMutation = useConfirmStock();

  function confirmStock() {
    confirmMutation.mutate(undefined, {
      onSuccess: () => showToast({ title: t('list.confirmed') }),
      onError: error => showFailureToast(error, { onRetry: confirmStock }),
    });
  }

  return (
    <ListItem
      title={t('list.confirmTitle')}
      subtitle={t('list.confirmMessage')}
      leading={<IconTile icon="checkmark-done" tone="info" />}
      trailing={
        <TextButton
          label={t('list.confirmAction')}
          aria-label={t('list.confirmLabel')}
          isDisabled={confirmMutation.isPending}
          onPress={confirmStock}
        />
      }
      isFirst={false}
    />
  );
}

export default function StockListHeader({ totalCount, onImport }) {
  const { t } = useTranslation('stock');
  const { firm } = useCurrentUser().data;
  const visibility = getStockVisibility(firm);
  const isVisible = visibility === 'visible';

  return (
    <>
      {!isVisible && (
        <Banner
          icon="eye-off"
          title={t('visibility.title')}
          message={t(`visibility.${visibility}`)}
          style={styles.banner}
        />
      )}
      <ListItem
        title={t('list.importTitle')}
        subtitle={t('list.importMessage')}
        leading={<IconTile icon="document-text-outline" tone="positive" />}
        isLast={totalCount === 0}
        onPress={onImport}
      />
      {totalCount > 0 && (
        <>
          <ConfirmStockItem />
          <SectionHeader
            title={t('list.count', { count: totalCount })}
            caption={isVisible && t('list.shownIn', { city: firm.city })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
