import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import ActionButton from './ActionButton';
import CopyNumberSheet from './CopyNumberSheet';
import { showToast } from './ToastHost';

/**
 * Opens the system dialer with `phone`, or offers to copy it on a device
 * without telephony.
 */
export default function CallButton({ name, phone, ...buttonProps }) {
  const { t } = useTranslation('common');
  const { dialer, clipboard } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function dialNumber() {
    const isDialerAvailable = await dialer.dialNumber(phone);
    if (!isDialerAvailable) {
      setIsSheetVisible(true);
    }
  }

  function copyNumber() {
    clipboard.copyText(phone);
    setIsSheetVisible(false);
    showToast({ title: t('call.copied') });
  }

  return (
    <>
      <ActionButton
        label={t('call.action')}
        aria-label={t('call.label', { name })}
        icon="call"
        onPress={dialNumber}
        {...buttonProps}
      />
      <CopyNumberSheet
        isVisible={isSheetVisible}
        name={name}
        phone={phone}
        onCopy={copyNumber}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
