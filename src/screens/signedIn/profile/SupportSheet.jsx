import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import CallButton from '../../../components/CallButton';
import DetailRow from '../../../components/DetailRow';
import ModalSheet from '../../../components/ModalSheet';
import QueryFallback from '../../../components/QueryFallback';
import SkeletonRows from '../../../components/SkeletonRows';
import { showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useServices } from '../../../hooks/useServices';
import { useSupportContact } from '../../../hooks/useSupportContact';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { formatPhone } from '../../../utils/formatPhone';

function SupportContact({ operatingEntity, phone, email }) {
  const { t } = useTranslation('profile', { keyPrefix: 'support' });
  const styles = useStyles();
  const { links, clipboard } = useServices();

  async function composeEmail() {
    try {
      await links.openUrl(`mailto:${email}`);
    } catch {
      clipboard.copyText(email);
      showToast({ title: t('emailCopied'), message: t('noEmailApp') });
    }
  }

  return (
    <View style={styles.content}>
      <Typography variant="prose" color="textSupporting">
        {t('intro', { operatingEntity })}
      </Typography>
      <View style={styles.details}>
        <DetailRow label={t('phone')} value={formatPhone(phone)} />
        <DetailRow label={t('email')} value={email} />
      </View>
      <View style={styles.actions}>
        <ActionButton
          label={t('email')}
          icon="mail-outline"
          variant="outline"
          onPress={composeEmail}
          style={styles.action}
        />
        <CallButton name={t('name')} phone={phone} style={styles.action} />
      </View>
    </View>
  );
}

export default function SupportSheet({ isVisible, onClose }) {
  const { t } = useTranslation('profile');
  const query = useSupportContact();

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('support.title')}
      onClose={onClose}
    >
      {query.data ? (
        <SupportContact {...query.data} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<SkeletonRows rowCount={3} hasTile={false} />}
        />
      )}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.lg },
  details: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.canvas,
  },
  actions: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  action: { flex: 1 },
}));
