import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import ListItem from '../../../components/ListItem';
import TextButton from '../../../components/TextButton';
import { showToast } from '../../../components/ToastHost';
import { useUnblockFirm } from '../../../hooks/useBlockedFirms';
import { useFailureToast } from '../../../hooks/useFailureToast';

function BlockedFirmRow({ firm, isFirst, isLast }) {
  const { t } = useTranslation('profile');
  const unblockMutation = useUnblockFirm();
  const showFailureToast = useFailureToast();

  // The callbacks of `mutate` would not fire, because success unmounts this row.
  async function unblockFirm() {
    try {
      await unblockMutation.mutateAsync(firm.id);
      showToast({ title: t('blocked.unblocked'), message: firm.name });
    } catch (error) {
      showFailureToast(error, { onRetry: unblockFirm });
    }
  }

  return (
    <ListItem
      title={firm.name}
      subtitle={t(`common:firmType.${firm.type}`)}
      leading={<Avatar name={firm.name} />}
      trailing={
        <TextButton
          label={t('blocked.unblock')}
          aria-label={t('blocked.unblockLabel', { name: firm.name })}
          isDisabled={unblockMutation.isPending}
          onPress={unblockFirm}
        />
      }
      isFirst={isFirst}
      isLast={isLast}
    />
  );
}

export default memo(BlockedFirmRow);
