import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import { useLegalPages } from '../../../hooks/useLegalPages';
import { sizes } from '../../../styles/tokens';
import SupportSheet from './SupportSheet';

function LinkItem(itemProps) {
  return (
    <ListItem
      role="link"
      trailing={
        <Icon
          name="open-outline"
          size={sizes.iconSmall}
          color="textSupporting"
        />
      }
      isFirst={false}
      {...itemProps}
    />
  );
}

export default function HelpSection({ onOpenBlockedFirms }) {
  const { t } = useTranslation('profile');
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const [isSupportVisible, setIsSupportVisible] = useState(false);

  return (
    <View>
      <SectionHeader title={t('help.title')} />
      <ListItem
        title={t('blocked.title')}
        icon="ban-outline"
        onPress={onOpenBlockedFirms}
        isLast={false}
      />
      <ListItem
        title={t('support.title')}
        icon="help-circle-outline"
        onPress={() => setIsSupportVisible(true)}
        isFirst={false}
        isLast={false}
      />
      <LinkItem
        title={t('help.terms')}
        icon="document-text-outline"
        onPress={openTerms}
        isLast={false}
      />
      <LinkItem
        title={t('help.privacy')}
        icon="lock-closed-outline"
        onPress={openPrivacyPolicy}
      />
      <SupportSheet
        isVisible={isSupportVisible}
        onClose={() => setIsSupportVisible(false)}
      />
    </View>
  );
}
