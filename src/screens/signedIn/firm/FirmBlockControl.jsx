import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListItem from '../../../components/ListItem';
import { useBlockFirm, useUnblockFirm } from '../../../hooks/useBlockedFirms';
import { useFailureToast } from '../../../hooks/useFailureToast';

export default function FirmBlockControl({ firm }) {
  const { t } = useTranslation('firm');
  const showFailureToast = useFailureToast();
  const blockMutation = useBlockFirm();
  const unblockMutation = useUnblockFirm();
  const [isConfirming, setIsConfirming] = useState(false);

  function runMutation(mutation) {
    mutation.mutate(firm.id, {
      onSuccess: () => setIsConfirming(false),
      onError: error =>
        showFailureToast(error, { onRetry: () => runMutation(mutation) }),
    });
  }

  return (
    <>
      {firm.isBlocked ? (
        <>
          <Banner
            icon="ban"
            title={t('blocked.title')}
            message={t('blocked.message')}
          />
          <ActionButton
            label={t('blocked.action')}
            variant="outline"
            isCompact
            isLoading={unblockMutation.isPending}
            onPress={() => runMutation(unblockMutation)}
          />
        </>
      ) : (
        <ListItem
          title={t('block.action')}
          icon="ban-outline"
          color="danger"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('block.title', { name: firm.name })}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        isDestructive
        isLoading={blockMutation.isPending}
        onConfirm={() => runMutation(blockMutation)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
