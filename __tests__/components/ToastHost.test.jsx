import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import ModalSheet from '../../src/components/ModalSheet';
import Screen from '../../src/components/Screen';
import { showToast } from '../../src/components/ToastHost';
import '../../src/i18n';

jest.useFakeTimers();

const Stack = createStackNavigator();
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function ScreenWithSheet({ isSheetVisible = false }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Only">
            {() => (
              <Screen>
                <View testID="sheet">
                  <ModalSheet isVisible={isSheetVisible} title="Sheet" />
                </View>
              </Screen>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaInsetsContext>
  );
}

it('shows a toast inside an open sheet', async () => {
  await render(<ScreenWithSheet />);
  await screen.rerender(<ScreenWithSheet isSheetVisible />);

  await act(() => showToast({ title: 'Saved' }));

  expect(
    within(screen.getByTestId('sheet')).getByText('Saved'),
  ).toBeOnTheScreen();
});

it('shows a toast inside an open sheet after one on the screen has expired', async () => {
  await render(<ScreenWithSheet />);
  await act(() => showToast({ title: 'Earlier' }));
  await screen.rerender(<ScreenWithSheet isSheetVisible />);
  await act(() => jest.advanceTimersByTime(4000));

  await act(() => showToast({ title: 'Saved' }));

  expect(
    within(screen.getByTestId('sheet')).getByText('Saved'),
  ).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', async () => {
  await render(<ScreenWithSheet />);
  await screen.rerender(<ScreenWithSheet isSheetVisible />);
  await act(() => showToast({ title: 'Saved' }));

  await screen.rerender(<ScreenWithSheet />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('runs the action of a toast and hides it', async () => {
  const onAction = jest.fn();
  await render(<ScreenWithSheet />);
  await act(() =>
    showToast({ title: 'Failed', actionLabel: 'Retry', onAction }),
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Failed')).toBeNull();
});
