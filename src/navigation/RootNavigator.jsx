import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import QueryProvider from '../cache/QueryProvider';
import { useSessionLifecycle } from '../hooks/useSessionLifecycle';
import SplashScreen from '../screens/SplashScreen';
import { selectSessionStatus } from '../store/sessionSlice';
import { useIsDarkScheme, useThemeColors } from '../styles/theme';
import RestoreErrorStack from './RestoreErrorStack';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

function useNavigationTheme() {
  const colors = useThemeColors();
  return {
    ...DefaultTheme,
    dark: useIsDarkScheme(),
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };
}

export default function RootNavigator() {
  useSessionLifecycle();
  const sessionStatus = useSelector(selectSessionStatus);
  const theme = useNavigationTheme();

  if (sessionStatus === 'restoring') {
    return <SplashScreen />;
  }
  // Without a QueryProvider, so the offline cache is neither read nor written.
  if (sessionStatus === 'restoreFailed') {
    return (
      <NavigationContainer theme={theme}>
        <RestoreErrorStack />
      </NavigationContainer>
    );
  }
  // The key gives each login its own cache and navigation history.
  return (
    <QueryProvider key={sessionStatus}>
      <NavigationContainer theme={theme}>
        {sessionStatus === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
      </NavigationContainer>
    </QueryProvider>
  );
}
