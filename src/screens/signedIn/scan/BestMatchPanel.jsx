import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import FooterBar from '../../../components/FooterBar';
import IconTile from '../../../components/IconTile';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing, textVariants } from '../../../styles/tokens';

/** Shows `text` before it is used. `buttonProps` go to the main button. */
export default function BestMatchPanel({
  text,
  onTypeInstead,
  ...buttonProps
}) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const hasRoomForIcon = useWindowDimensions().fontScale <= 1;

  return (
    <FooterBar style={styles.panel}>
      <View style={styles.row}>
        {hasRoomForIcon && <IconTile icon="text-outline" />}
        <View accessible aria-live="polite" style={styles.match}>
          <Typography variant="caption" color="textSupporting">
            {t('bestMatch')}
          </Typography>
          <Typography
            variant={text ? 'title' : 'prose'}
            color={text ? 'text' : 'textHint'}
            numberOfLines={1}
            style={styles.matchText}
          >
            {text ?? t('noMatchYet')}
          </Typography>
        </View>
        <TextButton label={t('typeInstead')} onPress={onTypeInstead} />
      </View>
      <ActionButton
        icon="search-outline"
        label={t('useBestMatch')}
        accessibilityHint={text}
        isDisabled={!text}
        {...buttonProps}
      />
    </FooterBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.chipOutline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  match: { flex: 1 },
  // One height for both variants, so that a match does not resize the preview.
  matchText: { lineHeight: textVariants.title.lineHeight },
}));
