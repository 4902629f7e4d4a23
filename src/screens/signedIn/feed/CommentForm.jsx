import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import inputRules from '../../../api/inputRules.json';
import ActionButton from '../../../components/ActionButton';
import FooterBar from '../../../components/FooterBar';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import { useAddComment } from '../../../hooks/useComments';
import { getCommentDraftId } from '../../../store/draftsSlice';
import { createThemedStyles, useThemeColors } from '../../../styles/theme';
import {
  baseInputStyle,
  maxFontScales,
  radius,
  sizes,
  spacing,
} from '../../../styles/tokens';
import { useDraftForm } from './useDraftForm';

const MAX_INPUT_HEIGHT = 120;

export default function CommentForm({ postId, isOnline, inputRef, onSent }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const form = useDraftForm({
    draftId: getCommentDraftId(postId),
    maxLength: inputRules.CommentInput.text.maxLength,
    mutation: useAddComment(postId),
    failureTitle: t('detail.failed'),
    onSent,
  });
  // Send is disabled while the input is empty, so that case needs no message.
  const error = form.isEmpty ? undefined : form.error;

  return (
    <FooterBar
      notice={
        error && <Notice icon="alert-circle" color="danger" text={error} />
      }
    >
      <View style={styles.row}>
        <View
          style={[
            styles.field,
            isFocused && styles.focusedField,
            error && styles.invalidField,
          ]}
        >
          <TextInput
            ref={inputRef}
            aria-label={t('detail.inputLabel')}
            accessibilityHint={error}
            placeholder={t('detail.inputLabel')}
            placeholderTextColor={colors.textHint}
            cursorColor={colors.brandStroke}
            selectionColor={colors.brand}
            maxFontSizeMultiplier={maxFontScales.field}
            value={form.text}
            onChangeText={form.setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            editable={isOnline}
            multiline
            style={styles.input}
          />
          <Typography
            variant="caption"
            color={error ? 'danger' : 'textSupporting'}
            style={styles.counter}
          >
            {form.counter}
          </Typography>
        </View>
        <ActionButton
          icon="send"
          aria-label={t('detail.send')}
          isCompact
          isDisabled={!isOnline || form.isEmpty || Boolean(error)}
          isLoading={form.isSending}
          onPress={form.submitDraft}
          style={styles.sendButton}
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipOutline,
    borderRadius: radius.control,
    backgroundColor: colors.canvas,
  },
  focusedField: { borderColor: colors.brandStroke },
  invalidField: { borderColor: colors.danger },
  input: {
    ...baseInputStyle,
    maxHeight: MAX_INPUT_HEIGHT,
    // iOS gives a multiline input its own top padding unless paddingTop is set.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    alignSelf: 'center',
    color: colors.text,
  },
  counter: { alignSelf: 'flex-end', marginBottom: spacing.lg - 1 },
  sendButton: { width: sizes.touchTarget, paddingHorizontal: 0, gap: 0 },
}));
