import { useTranslation } from 'react-i18next';

import Banner from './Banner';

/**
 * Explains a pending or rejected licence, and renders nothing for a verified
 * firm.
 */
export default function VerificationBanner({
  firm,
  onEdit,
  pendingTitle,
  pendingMessage,
  style,
}) {
  const { t } = useTranslation('common');

  if (firm.verification === 'pending') {
    return (
      <Banner
        tone="caution"
        icon="time"
        title={pendingTitle ?? t('verification.pendingTitle')}
        message={pendingMessage ?? t('verification.pendingMessage')}
        style={style}
      />
    );
  }
  if (firm.verification === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('verification.rejectedTitle')}
        message={firm.rejectReason}
        actionLabel={t('verification.editAction')}
        onAction={onEdit}
        style={style}
      />
    );
  }
  return null;
}
