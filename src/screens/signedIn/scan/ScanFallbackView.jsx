import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import FooterBar from '../../../components/FooterBar';
import IconTile from '../../../components/IconTile';
import CameraDeniedIllustration from '../../../components/illustrations/CameraDeniedIllustration';
import ListItem from '../../../components/ListItem';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

/**
 * Explains why there is no preview. `reason` is requesting, denied, unavailable
 * or error; `onRecover` is the main action, where the reason has one.
 */
export default function ScanFallbackView({ reason, onRecover, onTypeInstead }) {
  const { t } = useTranslation('scan');
  const needsPermission = reason === 'requesting' || reason === 'denied';

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('title')} />}
      footer={
        <FooterBar>
          {onRecover && (
            <ActionButton label={t(`${reason}.action`)} onPress={onRecover} />
          )}
          <ActionButton
            variant={reason === 'unavailable' ? 'filled' : 'outline'}
            label={t('typeInstead')}
            onPress={onTypeInstead}
          />
        </FooterBar>
      }
    >
      <EmptyListView
        illustration={
          <CameraDeniedIllustration hasWarning={!needsPermission} />
        }
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        style={needsPermission && styles.topAligned}
      />
      {needsPermission && (
        <View>
          <ListItem
            isLast={false}
            leading={<IconTile icon="phone-portrait-outline" tone="positive" />}
            title={t('onDevice.title')}
            subtitle={t('onDevice.message')}
          />
          <ListItem
            isFirst={false}
            leading={<IconTile icon="lock-closed-outline" tone="positive" />}
            title={t('private.title')}
            subtitle={t('private.message')}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topAligned: { flexGrow: 0 },
});
