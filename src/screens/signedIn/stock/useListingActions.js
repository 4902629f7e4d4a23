import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ToastHost';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useAddListing, useRemoveListing } from '../../../hooks/useStockList';

/** Adding and removing one medicine, each with its toast. A removal offers Undo. */
export function useListingActions() {
  const { t } = useTranslation('stock');
  const showFailureToast = useFailureToast();
  // mutateAsync, because mutate reports only the last of several overlapping calls.
  const { mutateAsync: addListing, isPending: isAdding } = useAddListing();
  const { mutateAsync: removeListing } = useRemoveListing();

  const actions = useMemo(() => {
    async function addMedicine(medicine, onAdded) {
      try {
        await addListing(medicine.id);
        onAdded?.();
        showToast({ title: t('list.added', { name: medicine.name }) });
      } catch (error) {
        showFailureToast(error, {
          onRetry: () => addMedicine(medicine, onAdded),
        });
      }
    }

    async function removeMedicine(medicine) {
      try {
        await removeListing(medicine.id);
        showToast({
          title: t('list.removed', { name: medicine.name }),
          actionLabel: t('list.undo'),
          onAction: () => addMedicine(medicine),
        });
      } catch (error) {
        showFailureToast(error, { onRetry: () => removeMedicine(medicine) });
      }
    }

    return { addMedicine, removeMedicine };
  }, [addListing, removeListing, showFailureToast, t]);

  return { ...actions, isAdding };
}
