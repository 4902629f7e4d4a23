import { View } from 'react-native';

import Logo from '../components/Logo';
import Spinner from '../components/Spinner';
import { createThemedStyles } from '../styles/theme';

const LOGO_SIZE = 96;

/** Continues the native launch screen, so the logo stays in the centre. */
export default function SplashScreen({ isLoading = false }) {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Logo size={LOGO_SIZE} />
      {isLoading && <Spinner style={styles.spinner} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  spinner: { position: 'absolute', bottom: '25%' },
}));
