import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/ActionButton';
import ConfirmButtons from '../../../../components/ConfirmButtons';
import ModalSheet from '../../../../components/ModalSheet';
import Typography from '../../../../components/Typography';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useOpenFirm } from '../../../../hooks/useOpenFirm';
import MenuOptions from './MenuOptions';
import ReportReasons from './ReportReasons';
import { useMenuActions } from './useMenuActions';

/**
 * The menu of a post or a comment (`itemType`). Its steps share one sheet, because iOS
 * presents one Modal at a time. `onRemoved` follows a deletion or a block.
 */
export default function MenuSheet({
  itemType,
  item,
  initialStep = 'options',
  onClose,
  onRemoved,
}) {
  const { t } = useTranslation('feed');
  const { firm } = useCurrentUser().data;
  const isOnline = useIsOnline();
  const openFirm = useOpenFirm();
  const actions = useMenuActions({ itemType, item, onClose, onRemoved });
  const [step, setStep] = useState(initialStep);
  const [reason, setReason] = useState();
  const { authorFirm } = item;

  function viewFirm() {
    onClose();
    openFirm(authorFirm);
  }

  function buildConfirmationProps({ title, message, confirmLabel, onConfirm }) {
    return {
      title,
      children: (
        <Typography variant="prose" color="textSupporting">
          {message}
        </Typography>
      ),
      footer: (
        <ConfirmButtons
          confirmLabel={confirmLabel}
          isDestructive
          isLoading={actions.isPending}
          onConfirm={onConfirm}
          onCancel={onClose}
        />
      ),
    };
  }

  const sheetPropsByStep = {
    options: {
      title: t(`${itemType}.menu`),
      subtitle: authorFirm.name,
      children: (
        <MenuOptions
          itemType={itemType}
          isOwn={authorFirm.id === firm.id}
          isOnline={isOnline}
          onViewFirm={viewFirm}
          onSelectStep={setStep}
        />
      ),
    },
    report: {
      title: t(`${itemType}.report`),
      subtitle: t('report.subtitle'),
      children: <ReportReasons selectedReason={reason} onSelect={setReason} />,
      footer: (
        <ActionButton
          label={t('report.submit')}
          isLoading={actions.isPending}
          onPress={() => actions.reportItem(reason)}
        />
      ),
    },
    block: buildConfirmationProps({
      title: t('firm:block.title', { name: authorFirm.name }),
      message: t('menu.blockMessage'),
      confirmLabel: t('firm:block.confirm'),
      onConfirm: actions.blockAuthor,
    }),
    delete: buildConfirmationProps({
      title: t(`${itemType}.deleteTitle`),
      message: t(`${itemType}.deleteMessage`),
      confirmLabel: t('menu.delete'),
      onConfirm: actions.deleteItem,
    }),
  };

  return <ModalSheet isVisible onClose={onClose} {...sheetPropsByStep[step]} />;
}
