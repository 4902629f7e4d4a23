import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import inputRules from '../../../api/inputRules.json';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';
import OfflineBar from '../../../components/OfflineBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TextField from '../../../components/TextField';
import { showToast } from '../../../components/ToastHost';
import VerificationBanner from '../../../components/VerificationBanner';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePublishPost } from '../../../hooks/usePosts';
import { POST_DRAFT_ID } from '../../../store/draftsSlice';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import Byline from './Byline';
import TagPicker from './TagPicker';
import { useDraftForm } from './useDraftForm';

// The byline and the tags above the input, and the counter and error below it.
const INPUT_SURROUNDINGS_HEIGHT = 224;
const MIN_INPUT_HEIGHT = 80;
const PREFERRED_INPUT_HEIGHT = 116;

/** Limits the input to the space above the keyboard, so that long text scrolls and the caret stays visible. */
function getInputHeightRange(viewportHeight) {
  const maxHeight = Math.max(
    MIN_INPUT_HEIGHT,
    viewportHeight - INPUT_SURROUNDINGS_HEIGHT,
  );
  return { maxHeight, minHeight: Math.min(PREFERRED_INPUT_HEIGHT, maxHeight) };
}

export default function ComposeScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { firm } = useCurrentUser().data;
  const isOnline = useIsOnline();
  const [inputHeightRange, setInputHeightRange] = useState();
  const form = useDraftForm({
    draftId: POST_DRAFT_ID,
    maxLength: inputRules.PostInput.text.maxLength,
    mutation: usePublishPost(firm.cityId),
    failureTitle: t('compose.failed'),
    onSent: showPublishedPost,
  });
  const canPublish = isOnline && firm.verified;

  function showPublishedPost(post) {
    // The user may have closed the screen during the request.
    if (navigation.isFocused()) {
      navigation.popTo('Home', {
        screen: 'Feed',
        params: { tag: null, publishedPostId: post.id },
      });
    }
    showToast({ title: t('compose.published') });
  }

  return (
    <Screen
      background="card"
      header={
        <ScreenHeader
          title={t('newPost')}
          backIcon="close"
          onBack={navigation.goBack}
          trailing={
            <ActionButton
              label={t('compose.publish')}
              isCompact
              isDisabled={!canPublish}
              isLoading={form.isSending}
              onPress={form.submitDraft}
            />
          }
        />
      }
    >
      {!isOnline && <OfflineBar />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={event =>
          setInputHeightRange(
            getInputHeightRange(event.nativeEvent.layout.height),
          )
        }
        contentContainerStyle={styles.content}
      >
        <VerificationBanner
          firm={firm}
          onEdit={() => navigation.navigate('EditProfile')}
        />
        <Byline
          firm={firm}
          caption={t('compose.audience', { city: firm.city })}
          isOwn
        />
        <TagPicker
          selectedTag={form.tag}
          isDisabled={!canPublish}
          onSelect={form.setTag}
        />
        <TextField
          // Remounting drops the focus when the field is disabled, and restores it after.
          key={canPublish}
          label={t('compose.textLabel')}
          placeholder={t('compose.placeholder')}
          value={form.text}
          onChangeText={form.setText}
          counter={form.counter}
          error={form.error}
          hint={isOnline ? undefined : t('compose.offline')}
          editable={canPublish}
          autoFocus={canPublish}
          multiline
          inputStyle={[
            styles.input,
            !canPublish && styles.disabledInput,
            inputHeightRange,
          ]}
        />
        <Notice text={t('tradeNotice')} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
  // A margin, because scrolled text would run through padding into the label.
  input: { marginTop: spacing.lg, paddingTop: 0 },
  disabledInput: { color: colors.textHint },
}));
