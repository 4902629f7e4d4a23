import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import ConfirmSheet from '../../../components/ConfirmSheet';
import FooterBar from '../../../components/FooterBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useSaveImport } from '../../../hooks/useStockList';
import ImportRowList from './ImportRowList';
import ImportTabs from './ImportTabs';
import ReplaceListButton from './ReplaceListButton';
import { useImportDecisions } from './useImportDecisions';

function getInitialStatus(groups) {
  const statuses = ['needs_review', 'matched', 'not_found'];
  return statuses.find(status => groups[status].length > 0) ?? 'matched';
}

export default function ImportReview({ fileName, rows, onClose }) {
  const { t } = useTranslation('stock');
  const showFailureToast = useFailureToast();
  const {
    groups,
    medicineIds,
    mappings,
    hasDecisions,
    chooseMedicine,
    skipRow,
  } = useImportDecisions(rows);
  const [status, setStatus] = useState(() => getInitialStatus(groups));
  const { mutate, isPending: isSaving, isSuccess: isSaved } = useSaveImport();
  const discard = useDiscardConfirmation(hasDecisions && !isSaved);
  const matchCount = medicineIds.length;
  const hasMatches = matchCount > 0;

  // After the render that has lifted the discard confirmation.
  useEffect(() => {
    if (isSaved) {
      onClose();
    }
  }, [isSaved, onClose]);

  function saveImport({ replacesList }) {
    mutate(
      { medicineIds, mappings, replacesList },
      {
        onSuccess: () =>
          showToast({ title: t('review.saved', { count: matchCount }) }),
        onError: error =>
          showFailureToast(error, {
            onRetry: () => saveImport({ replacesList }),
          }),
      },
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.title')}
          onBack={onClose}
          trailing={
            hasMatches &&
            !isSaved && (
              <ReplaceListButton
                medicineIds={medicineIds}
                isSaving={isSaving}
                onConfirm={() => saveImport({ replacesList: true })}
              />
            )
          }
        >
          <ImportTabs
            fileName={fileName}
            rowCount={rows.length}
            groups={groups}
            selectedStatus={status}
            onSelect={setStatus}
          />
        </ScreenHeader>
      }
      footer={
        <FooterBar
          notice={
            <Typography variant="caption" color="textSupporting" align="center">
              {t('review.notice')}
            </Typography>
          }
        >
          <ActionButton
            label={t('review.add', { count: matchCount })}
            isDisabled={!hasMatches}
            isLoading={isSaving}
            onPress={() => saveImport({ replacesList: false })}
          />
        </FooterBar>
      }
    >
      <ImportRowList
        key={status}
        status={status}
        rows={groups[status]}
        outOfStockCount={groups.out_of_stock.length}
        onChoose={chooseMedicine}
        onSkip={skipRow}
      />
      <ConfirmSheet
        isVisible={discard.isConfirming}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        confirmLabel={t('review.discard')}
        cancelLabel={t('review.keepReviewing')}
        isDestructive
        onConfirm={discard.discardChanges}
        onClose={discard.keepEditing}
      />
    </Screen>
  );
}
