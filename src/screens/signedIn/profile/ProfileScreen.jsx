import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListItem from '../../../components/ListItem';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SignOutSheet from '../../../components/SignOutSheet';
import VerificationBanner from '../../../components/VerificationBanner';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../styles/tokens';
import HelpSection from './HelpSection';
import NotificationSettings from './NotificationSettings';
import ProfileCard from './ProfileCard';
import StockListItem from './StockListItem';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const userQuery = useCurrentUser();
  const scrollRef = useRef(null);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const openEditor = () => navigation.navigate('EditProfile');
  useScrollToTop(scrollRef);

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={t('title')}>
          <SavedDataBar query={userQuery} />
        </ScreenHeader>
      }
    >
      <View style={styles.summary}>
        <VerificationBanner firm={userQuery.data.firm} onEdit={openEditor} />
        <ProfileCard user={userQuery.data} onEdit={openEditor} />
        <StockListItem onPress={() => navigation.navigate('StockList')} />
      </View>
      <NotificationSettings />
      <HelpSection
        onOpenBlockedFirms={() => navigation.navigate('BlockedFirms')}
      />
      <View style={styles.account}>
        <ListItem
          title={t('signOut.action')}
          icon="log-out-outline"
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
          isLast={false}
        />
        <ListItem
          title={t('delete.title')}
          icon="trash-outline"
          color="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
          isFirst={false}
        />
      </View>
      <SignOutSheet
        isVisible={isConfirmingSignOut}
        message={t('signOut.message')}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  account: { marginTop: spacing.md },
});
