import { createStackNavigator } from '@react-navigation/stack';

import RestoreErrorScreen from '../screens/RestoreErrorScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export default function RestoreErrorStack() {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="RestoreError" component={RestoreErrorScreen} />
    </Stack.Navigator>
  );
}
