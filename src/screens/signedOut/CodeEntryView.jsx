import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import { hideToast } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import { useCountdown } from '../../hooks/useCountdown';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useVerifyCode } from '../../hooks/useSignIn';
import { sizes, spacing } from '../../styles/tokens';
import { formatCountdown, getDeadline } from '../../utils/countdown';
import { OTP_LENGTH } from '../../utils/parseOtpInput';
import CodeInput from './CodeInput';
import CodeScreenLayout from './CodeScreenLayout';

export default function CodeEntryView({
  phone,
  resendAt,
  isResending,
  onResend,
  onLock,
  onChangeNumber,
}) {
  const { t } = useTranslation('signIn', { keyPrefix: 'code' });
  const showFailureToast = useFailureToast();
  const verifyMutation = useVerifyCode(phone);
  const secondsUntilResend = useCountdown(resendAt);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState(null);

  function handleFailure(error, submittedCode) {
    if (error.code === 'number_locked') {
      onLock(getDeadline(error.retryAfter));
    } else if (error.isRefusal) {
      setCode('');
      setCodeError(error.message);
    } else {
      showFailureToast(error, { onRetry: () => submitCode(submittedCode) });
    }
  }

  function submitCode(submittedCode) {
    hideToast();
    verifyMutation.mutate(submittedCode, { onError: handleFailure });
  }

  function changeCode(nextCode) {
    if (verifyMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setCodeError(null);
    if (nextCode.length === OTP_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <CodeScreenLayout
      title={t('title')}
      subtitle={t('subtitle')}
      phone={phone}
      phoneAction={
        <TextButton
          label={t('change')}
          aria-label={t('changeLabel')}
          onPress={onChangeNumber}
        />
      }
      onBack={onChangeNumber}
      actions={
        <ActionButton
          label={t('verify')}
          isDisabled={code.length < OTP_LENGTH}
          isLoading={verifyMutation.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput code={code} error={codeError} onChangeCode={changeCode} />
      <View style={styles.resendRow}>
        {secondsUntilResend > 0 ? (
          <>
            <Icon name="time-outline" color="textSupporting" />
            <Typography role="timer" variant="prose" color="textSupporting">
              <Trans
                t={t}
                i18nKey="resendIn"
                values={{ time: formatCountdown(secondsUntilResend) }}
                components={{
                  time: <Typography variant="prose" weight="bold" />,
                }}
              />
            </Typography>
          </>
        ) : (
          <TextButton
            label={t('resend')}
            icon="refresh"
            isDisabled={isResending}
            onPress={onResend}
          />
        )}
      </View>
    </CodeScreenLayout>
  );
}

const styles = StyleSheet.create({
  resendRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.md,
  },
});
