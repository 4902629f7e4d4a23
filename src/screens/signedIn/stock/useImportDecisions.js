import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ToastHost';
import {
  groupImportRows,
  listMappings,
  listMedicineIds,
} from '../../../utils/importReview';

/** Holds the user's choices for the rows of an import preview. */
export function useImportDecisions(rows) {
  const { t } = useTranslation('stock');
  const [decisions, setDecisions] = useState({});

  const setDecision = useCallback(
    (row, medicine) =>
      setDecisions(previous => ({ ...previous, [row.rowNumber]: medicine })),
    [],
  );

  const skipRow = useCallback(
    row => {
      // A row with a decision is a copy, which holds the chosen medicine.
      const previousDecision = rows.includes(row) ? undefined : row.medicine;
      setDecision(row, null);
      showToast({
        title: t('review.skipped', { number: row.rowNumber }),
        actionLabel: t('list.undo'),
        onAction: () => setDecision(row, previousDecision),
      });
    },
    [rows, setDecision, t],
  );

  const outcome = useMemo(() => {
    const groups = groupImportRows(rows, decisions);
    return {
      groups,
      medicineIds: listMedicineIds(groups.matched),
      mappings: listMappings(rows, decisions),
      hasDecisions: Object.keys(decisions).length > 0,
    };
  }, [rows, decisions]);

  return { ...outcome, chooseMedicine: setDecision, skipRow };
}
