import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import FooterBar from '../../../components/FooterBar';
import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import OfflineBar from '../../../components/OfflineBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TextField from '../../../components/TextField';
import { hideToast, showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useDeleteAccount } from '../../../hooks/useAccount';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { fonts, spacing } from '../../../styles/tokens';
import DeletedDataList from './DeletedDataList';

const CONFIRMATION_WORD = 'DELETE';
const ICON_SIZE = 80;
const MESSAGE_MAX_WIDTH = 260;
// A shorter window needs the space of the icon and the second button for the field.
const FULL_LAYOUT_MIN_HEIGHT = 740;

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('profile', { keyPrefix: 'delete' });
  const { firm } = useCurrentUser().data;
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
  const isCompact = isShortWindow || isKeyboardVisible;
  const deleteMutation = useDeleteAccount();
  const showFailureToast = useFailureToast();
  const [confirmationText, setConfirmationText] = useState('');
  const isConfirmed = confirmationText.trim() === CONFIRMATION_WORD;

  // The Retry of a failed deletion must not follow a user who keeps the account.
  useEffect(
    () => navigation.addListener('beforeRemove', hideToast),
    [navigation],
  );

  async function deleteAccount() {
    try {
      await deleteMutation.mutateAsync();
      showToast({ title: t('done') });
    } catch (error) {
      showFailureToast(error, {
        title: t('failed'),
        onRetry: navigation.isFocused() ? deleteAccount : undefined,
      });
    }
  }

  const header = (
    <ScreenHeader title={t('title')} onBack={navigation.goBack}>
      {!isOnline && <OfflineBar />}
    </ScreenHeader>
  );
  const footer = (
    <FooterBar isFlat>
      <ActionButton
        label={t('confirm')}
        variant="destructive"
        isDisabled={!isConfirmed || !isOnline}
        isLoading={deleteMutation.isPending}
        onPress={deleteAccount}
      />
      {!isCompact && (
        <ActionButton
          label={t('cancel')}
          variant="outline"
          isDisabled={deleteMutation.isPending}
          onPress={() => navigation.goBack()}
        />
      )}
    </FooterBar>
  );

  return (
    <Screen
      background="card"
      isScrollable
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.warning}>
        {!isCompact && (
          <IconTile
            icon="trash-outline"
            tone="danger"
            size={ICON_SIZE}
            isRound
          />
        )}
        <Typography role="heading" variant="title" align="center">
          {t('heading')}
        </Typography>
        <Typography
          color="textSupporting"
          align="center"
          style={styles.message}
        >
          {t('message')}
        </Typography>
      </View>
      <DeletedDataList hasFirm={Boolean(firm)} />
      <Notice text={t('notice')} />
      <TextField
        label={t('confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        style={styles.field}
        inputStyle={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  warning: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
  field: { marginTop: spacing.md },
  input: { fontFamily: fonts.bold, letterSpacing: 1 },
});
