import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { formatPhone } from '../utils/formatPhone';
import ActionButton from './ActionButton';
import ModalSheet from './ModalSheet';
import Typography from './Typography';

export default function CopyNumberSheet({
  name,
  phone,
  onCopy,
  ...sheetProps
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <ModalSheet
      title={name}
      footer={
        <ActionButton
          label={t('call.copy')}
          icon="copy-outline"
          onPress={onCopy}
        />
      }
      {...sheetProps}
    >
      <Typography color="textSupporting">{t('call.unavailable')}</Typography>
      <View style={styles.number}>
        <Typography variant="headline" align="center" selectable>
          {formatPhone(phone)}
        </Typography>
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  number: {
    marginTop: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
}));
