import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import { useFailureToast } from '../../../hooks/useFailureToast';
import {
  useChangeNotificationPrefs,
  useNotificationPrefs,
} from '../../../hooks/useNotificationPrefs';
import SwitchItem from './SwitchItem';

export default function NotificationSettings() {
  const { t } = useTranslation('profile', { keyPrefix: 'notifications' });
  const prefs = useNotificationPrefs();
  const changeMutation = useChangeNotificationPrefs();
  const showFailureToast = useFailureToast();

  // The callbacks of `mutate` would fire only for the last of several changes.
  function changePrefs(change) {
    changeMutation.mutateAsync(change).catch(error =>
      showFailureToast(error, {
        title: t('failed'),
        onRetry: () => changePrefs(change),
      }),
    );
  }

  return (
    <View>
      <SectionHeader title={t('title')} caption={t('caption')} />
      <SwitchItem
        title={t('comments')}
        icon="chatbubble-outline"
        isOn={prefs.comments}
        onChange={comments => changePrefs({ comments })}
        isLast={false}
      />
      <SwitchItem
        title={t('feed')}
        icon="newspaper-outline"
        isOn={prefs.feed}
        onChange={feed => changePrefs({ feed })}
        isFirst={false}
      />
    </View>
  );
}
