import { createStackNavigator } from '@react-navigation/stack';

import PhoneSignInScreen from '../screens/signedOut/PhoneSignInScreen';
import VerifyCodeScreen from '../screens/signedOut/VerifyCodeScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export default function SignedOutStack() {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}
