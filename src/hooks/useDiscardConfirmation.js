import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hideToast } from '../components/ToastHost';

/**
 * While `hasUnsavedChanges`, holds every navigation that would remove the screen
 * (header button, Android back, swipe) until `discardChanges` is called.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    // The Retry of a failed save must not outlive the changes.
    hideToast();
    setHeldAction(data.action);
  });

  return {
    isConfirming: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
