import { useTranslation } from 'react-i18next';

import { showToast } from '../../../../components/ToastHost';
import { useBlockFirm } from '../../../../hooks/useBlockedFirms';
import {
  useDeleteComment,
  useReportComment,
} from '../../../../hooks/useComments';
import { useFailureToast } from '../../../../hooks/useFailureToast';
import { useDeletePost, useReportPost } from '../../../../hooks/usePosts';

/** The writes behind the menu of a post or a comment. Each shows its outcome in a toast. */
export function useMenuActions({ itemType, item, onClose, onRemoved }) {
  const { t } = useTranslation('feed');
  const showFailureToast = useFailureToast();
  const blockMutation = useBlockFirm();
  const deleteMutations = {
    post: useDeletePost(),
    comment: useDeleteComment(),
  };
  const reportMutations = {
    post: useReportPost(),
    comment: useReportComment(),
  };
  const deleteMutation = deleteMutations[itemType];
  const reportMutation = reportMutations[itemType];

  /** Wraps `action` so that a failure offers to run it again. */
  function addRetryToast(action) {
    return function runAction(...args) {
      action(...args).catch(error =>
        showFailureToast(error, { onRetry: () => runAction(...args) }),
      );
    };
  }

  async function reportItem(reason) {
    await reportMutation.mutateAsync({ id: item.id, reason });
    onClose();
    showToast({
      title: t('report.sentTitle'),
      message: t('report.sentMessage'),
    });
  }

  async function blockAuthor() {
    await blockMutation.mutateAsync(item.authorFirm.id);
    onClose();
    onRemoved?.();
    showToast({ title: t('menu.blocked', { name: item.authorFirm.name }) });
  }

  async function deleteItem() {
    await deleteMutation.mutateAsync(item);
    onClose();
    onRemoved?.();
    showToast({ title: t(`${itemType}.deleted`) });
  }

  return {
    isPending: [blockMutation, deleteMutation, reportMutation].some(
      mutation => mutation.isPending,
    ),
    reportItem: addRetryToast(reportItem),
    blockAuthor: addRetryToast(blockAuthor),
    deleteItem: addRetryToast(deleteItem),
  };
}
