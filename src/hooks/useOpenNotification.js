import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkRead } from './useNotifications';

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    ({ id, type, targetId, read }) => {
      if (!read) {
        markRead(id);
      }
      if (type === 'verification') {
        navigation.navigate('Home', { screen: 'Profile' }, { pop: true });
      } else {
        navigation.navigate('Post', { postId: targetId });
      }
    },
    [markRead, navigation],
  );
}
