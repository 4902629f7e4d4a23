import { act, renderHook } from '@testing-library/react-native';

import {
  DISPLAY_INTERVAL_MS,
  useThrottledScanResult,
} from '../../../../src/screens/signedIn/scan/useThrottledScanResult';

const FIRST_RESULT = { lines: [{ text: 'Telvanta 40' }] };
const SECOND_RESULT = { lines: [{ text: 'Glimora 2' }] };
const EMPTY_RESULT = { lines: [] };

async function renderWithResults(...scanResults) {
  const { result } = await renderHook(useThrottledScanResult);
  await act(() => scanResults.forEach(result.current.reportResult));
  return result;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useThrottledScanResult', () => {
  it('keeps the first text for a whole interval', async () => {
    const hook = await renderWithResults(FIRST_RESULT, SECOND_RESULT);

    await advanceTime(DISPLAY_INTERVAL_MS - 1);

    expect(hook.current.scanResult).toBe(FIRST_RESULT);
  });

  it('shows the latest text after an interval', async () => {
    const hook = await renderWithResults(FIRST_RESULT, SECOND_RESULT);

    await advanceTime(DISPLAY_INTERVAL_MS);

    expect(hook.current.scanResult).toBe(SECOND_RESULT);
  });

  it('keeps the text when one frame has none', async () => {
    const hook = await renderWithResults(FIRST_RESULT, EMPTY_RESULT);

    await advanceTime(DISPLAY_INTERVAL_MS);

    expect(hook.current.scanResult).toBe(FIRST_RESULT);
  });

  it('clears the text after an interval without any', async () => {
    const hook = await renderWithResults(FIRST_RESULT);

    await advanceTime(2 * DISPLAY_INTERVAL_MS);

    expect(hook.current.scanResult).toBeNull();
  });

  it('keeps the text while updates are paused', async () => {
    const hook = await renderWithResults(FIRST_RESULT, SECOND_RESULT);

    await act(() => hook.current.setIsPaused(true));
    await advanceTime(3 * DISPLAY_INTERVAL_MS);

    expect(hook.current.scanResult).toBe(FIRST_RESULT);
  });
});
