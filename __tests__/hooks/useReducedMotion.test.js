import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useReducedMotion } from '../../src/hooks/useReducedMotion';

it('has the setting in the first render', async () => {
  const [[, emitChange]] = AccessibilityInfo.addEventListener.mock.calls;
  await act(() => emitChange(true));
  const renderedValues = [];

  await renderHook(() => renderedValues.push(useReducedMotion()));

  expect(renderedValues).toEqual([true]);
});
