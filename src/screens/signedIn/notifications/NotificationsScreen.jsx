import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import EmptyListView from '../../../components/EmptyListView';
import EmptyNotificationsIllustration from '../../../components/illustrations/EmptyNotificationsIllustration';
import PaginatedList from '../../../components/PaginatedList';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  useMarkAllRead,
  useNotifications,
  useUnreadCount,
} from '../../../hooks/useNotifications';
import { useOpenNotification } from '../../../hooks/useOpenNotification';
import { sizes } from '../../../styles/tokens';
import { groupNotifications } from './groupNotifications';
import NotificationRow from './NotificationRow';

// A new row comes into view at the top of the list, and moves nothing further down.
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: sizes.touchTarget,
};

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllMutation = useMarkAllRead();
  const openNotification = useOpenNotification();
  const showFailureToast = useFailureToast();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function markAllRead() {
    markAllMutation
      .mutateAsync()
      .catch(error => showFailureToast(error, { onRetry: markAllRead }));
  }

  function renderRow({ item: { notification, section, isFirst, isLast } }) {
    return (
      <>
        {isFirst && <SectionHeader title={t(`sections.${section}`)} />}
        <NotificationRow
          notification={notification}
          isFirst={isFirst}
          isLast={isLast}
          onPress={openNotification}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          trailing={
            unreadCount > 0 && (
              <TextButton
                label={t('markAllRead')}
                isDisabled={!isOnline || markAllMutation.isPending}
                onPress={markAllRead}
              />
            )
          }
        />
      }
    >
      <SavedDataBar query={query} />
      <PaginatedList
        ref={listRef}
        query={query}
        data={groupNotifications(query.items)}
        renderItem={renderRow}
        empty={
          <EmptyListView
            illustration={<EmptyNotificationsIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <ActionButton
              label={t('empty.action')}
              variant="tonal"
              onPress={() => navigation.navigate('Feed')}
            />
          </EmptyListView>
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={query.items.length > 0 && styles.sections}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingTop: 0 },
});
