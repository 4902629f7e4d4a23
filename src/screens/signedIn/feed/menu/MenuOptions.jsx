import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../../components/Banner';
import IconTile from '../../../../components/IconTile';
import ListItem from '../../../../components/ListItem';
import { spacing } from '../../../../styles/tokens';

function MenuOption({ icon, isDestructive = false, ...itemProps }) {
  return (
    <ListItem
      leading={
        <IconTile
          icon={icon}
          tone={isDestructive ? 'danger' : 'neutral'}
          isRound
        />
      }
      color={isDestructive ? 'danger' : undefined}
      trailing={null}
      style={styles.option}
      {...itemProps}
    />
  );
}

export default function MenuOptions({
  itemType,
  isOwn,
  isOnline,
  onViewFirm,
  onSelectStep,
}) {
  const { t } = useTranslation('feed');

  return (
    <>
      <MenuOption
        icon="storefront-outline"
        title={t('menu.viewFirm')}
        subtitle={t('menu.viewFirmHint')}
        onPress={onViewFirm}
      />
      {isOnline && isOwn && (
        <MenuOption
          icon="trash-outline"
          title={t(`${itemType}.delete`)}
          subtitle={t('menu.deleteHint')}
          isDestructive
          onPress={() => onSelectStep('delete')}
        />
      )}
      {isOnline && !isOwn && (
        <>
          <MenuOption
            icon="flag-outline"
            title={t(`${itemType}.report`)}
            subtitle={t('menu.reportHint')}
            onPress={() => onSelectStep('report')}
          />
          <MenuOption
            icon="ban-outline"
            title={t('firm:block.action')}
            subtitle={t('menu.blockHint')}
            isDestructive
            onPress={() => onSelectStep('block')}
          />
        </>
      )}
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('common:offline')}
          message={t('menu.offline')}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
  option: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
});
