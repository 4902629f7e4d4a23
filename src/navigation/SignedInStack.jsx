import { createStackNavigator } from '@react-navigation/stack';
import { useIsRestoring } from '@tanstack/react-query';

import { useCurrentUser } from '../hooks/useCurrentUser';
import AccountLoadingScreen from '../screens/signedIn/AccountLoadingScreen';
import ComposeScreen from '../screens/signedIn/feed/ComposeScreen';
import PostScreen from '../screens/signedIn/feed/PostScreen';
import FirmScreen from '../screens/signedIn/firm/FirmScreen';
import FirmSetupScreen from '../screens/signedIn/firm/FirmSetupScreen';
import CompanyContactScreen from '../screens/signedIn/medicine/CompanyContactScreen';
import MedicineScreen from '../screens/signedIn/medicine/MedicineScreen';
import StockistsScreen from '../screens/signedIn/medicine/StockistsScreen';
import BlockedFirmsScreen from '../screens/signedIn/profile/BlockedFirmsScreen';
import DeleteAccountScreen from '../screens/signedIn/profile/DeleteAccountScreen';
import EditProfileScreen from '../screens/signedIn/profile/EditProfileScreen';
import StockImportScreen from '../screens/signedIn/stock/StockImportScreen';
import StockListScreen from '../screens/signedIn/stock/StockListScreen';
import SplashScreen from '../screens/SplashScreen';
import HomeTabs from './HomeTabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

// The first entry of each set is its initial route.
const LOADING_SCREENS = { AccountLoading: AccountLoadingScreen };
const FIRM_SETUP_SCREENS = {
  FirmSetup: FirmSetupScreen,
  DeleteAccount: DeleteAccountScreen,
};
const MEMBER_SCREENS = {
  Home: HomeTabs,
  Medicine: MedicineScreen,
  Stockists: StockistsScreen,
  CompanyContact: CompanyContactScreen,
  Firm: FirmScreen,
  Post: PostScreen,
  Compose: ComposeScreen,
  EditProfile: EditProfileScreen,
  BlockedFirms: BlockedFirmsScreen,
  StockList: StockListScreen,
  StockImport: StockImportScreen,
  DeleteAccount: DeleteAccountScreen,
};

function selectScreens(user) {
  if (!user) {
    return LOADING_SCREENS;
  }
  return user.firm ? MEMBER_SCREENS : FIRM_SETUP_SCREENS;
}

export default function SignedInStack() {
  const { data: user } = useCurrentUser({ refetchOnMount: true });
  const stackOptions = useStackOptions();
  const isRestoringCache = useIsRestoring();

  // Outside the stack, so that a launch from the cache shows Home without a transition.
  if (isRestoringCache) {
    return <SplashScreen />;
  }
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {Object.entries(selectScreens(user)).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          // Closes a route that both sets contain when the set changes.
          navigationKey={user?.firm ? 'member' : 'setup'}
        />
      ))}
    </Stack.Navigator>
  );
}
