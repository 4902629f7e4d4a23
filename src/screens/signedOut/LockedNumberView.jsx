import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Typography from '../../components/Typography';
import { useCountdown } from '../../hooks/useCountdown';
import { spacing } from '../../styles/tokens';
import { formatCountdown } from '../../utils/countdown';
import CodeBoxes from './CodeBoxes';
import CodeScreenLayout from './CodeScreenLayout';

export default function LockedNumberView({
  phone,
  lockedUntil,
  isResending,
  onResend,
  onChangeNumber,
}) {
  const { t } = useTranslation('signIn');
  const remainingSeconds = useCountdown(lockedUntil);
  const isLocked = remainingSeconds > 0;

  return (
    <CodeScreenLayout
      title={t('locked.title')}
      subtitle={t('locked.subtitle')}
      phone={phone}
      onBack={onChangeNumber}
      actions={
        <>
          <ActionButton
            label={t('code.resend')}
            isDisabled={isLocked}
            isLoading={isResending}
            onPress={onResend}
          />
          <ActionButton
            label={t('locked.useAnotherNumber')}
            variant="outline"
            onPress={onChangeNumber}
          />
        </>
      }
    >
      <CodeBoxes isLocked />
      {isLocked ? (
        <>
          <Banner
            tone="danger"
            icon="lock-closed"
            title={t('locked.bannerTitle')}
            message={t('locked.bannerMessage')}
            style={styles.banner}
          />
          <View accessible role="timer" style={styles.countdown}>
            <Typography variant="prose" color="textSupporting">
              {t('locked.tryAgainIn')}
            </Typography>
            <Typography variant="display">
              {formatCountdown(remainingSeconds)}
            </Typography>
          </View>
        </>
      ) : (
        <Banner
          tone="positive"
          icon="lock-open"
          title={t('locked.ended')}
          style={styles.banner}
        />
      )}
    </CodeScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xxl },
  countdown: { alignItems: 'center', marginTop: spacing.xxl },
});
