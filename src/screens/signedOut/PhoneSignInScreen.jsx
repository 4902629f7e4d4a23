import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import { hideToast } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useRequestCode } from '../../hooks/useSignIn';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import PhoneForm from './PhoneForm';
import WelcomePanel from './WelcomePanel';

export default function PhoneSignInScreen({ navigation }) {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const showFailureToast = useFailureToast();
  const requestMutation = useRequestCode();

  function sendCode(phone) {
    hideToast();
    requestMutation.mutate(phone, {
      onSuccess: deadlines =>
        navigation.navigate('VerifyCode', { phone, ...deadlines }),
      onError: error =>
        showFailureToast(error, { onRetry: () => sendCode(phone) }),
    });
  }

  return (
    <Screen
      background="card"
      statusBarStyle="dark-content"
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      isScrollable
      contentStyle={styles.scrollContent}
    >
      <WelcomePanel isCollapsed={isKeyboardVisible} />
      <View style={styles.body}>
        <View style={styles.brand}>
          <Logo />
          <Typography variant="title" weight="black">
            {t('common:appName')}
          </Typography>
        </View>
        <Typography role="heading" variant="display" align="center">
          {t('welcome.title')}
        </Typography>
        {!isKeyboardVisible && (
          <Typography
            variant="prose"
            color="textSupporting"
            align="center"
            style={styles.subtitle}
          >
            {t('welcome.subtitle')}
          </Typography>
        )}
        <PhoneForm
          isSubmitting={requestMutation.isPending}
          onSubmit={sendCode}
        />
        <Typography
          variant="caption"
          color="textSupporting"
          align="center"
          style={styles.disclaimer}
        >
          {t('welcome.disclaimer')}
        </Typography>
        <View style={styles.links}>
          <TextButton
            role="link"
            label={t('welcome.terms')}
            onPress={openTerms}
          />
          <TextButton
            role="link"
            label={t('welcome.privacy')}
            onPress={openPrivacyPolicy}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  statusBar: { backgroundColor: colors.brand },
  scrollContent: { padding: 0 },
  body: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxl,
    marginBottom: spacing.md,
  },
  subtitle: { marginTop: spacing.sm },
  disclaimer: { marginTop: 'auto', paddingTop: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
}));
