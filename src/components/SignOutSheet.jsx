import { useTranslation } from 'react-i18next';

import { useSignOut } from '../hooks/useSignOut';
import ConfirmSheet from './ConfirmSheet';

/** `message` says what the user loses by signing out. */
export default function SignOutSheet({ isVisible, message, onClose }) {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('title')}
      message={message}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
