import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useRequestCode } from '../../hooks/useSignIn';
import CodeEntryView from './CodeEntryView';
import LockedNumberView from './LockedNumberView';

export default function VerifyCodeScreen({ navigation, route }) {
  const { phone, resendAt, lockedUntil } = route.params;
  const { t } = useTranslation('signIn');
  const showFailureToast = useFailureToast();
  const requestMutation = useRequestCode();

  function resendCode() {
    requestMutation.mutate(phone, {
      onSuccess(deadlines) {
        navigation.replaceParams({ phone, ...deadlines });
        if (!deadlines.lockedUntil) {
          showToast({ title: t('code.resent') });
        }
      },
      onError: error => showFailureToast(error, { onRetry: resendCode }),
    });
  }

  const viewProps = {
    phone,
    isResending: requestMutation.isPending,
    onResend: resendCode,
    onChangeNumber: () => navigation.goBack(),
  };

  if (lockedUntil) {
    return <LockedNumberView {...viewProps} lockedUntil={lockedUntil} />;
  }
  return (
    <CodeEntryView
      // A new code starts with empty boxes.
      key={resendAt}
      {...viewProps}
      resendAt={resendAt}
      onLock={deadline => navigation.setParams({ lockedUntil: deadline })}
    />
  );
}
