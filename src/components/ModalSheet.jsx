import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet; see SheetPanel for its content props. iOS presents one Modal at a
 * time, so a flow of several steps changes the content of one sheet.
 */
export default function ModalSheet({ isVisible, onClose, ...panelProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal would cover the screen that a pressed notification opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <SheetPanel onClose={onClose} {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
