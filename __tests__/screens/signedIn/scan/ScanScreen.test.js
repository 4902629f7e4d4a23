import { act, screen } from '@testing-library/react-native';

import { createFakeCamera } from '../../../../dev/fakes/camera';
import { createMember } from '../../../../dev/testing/factories';
import { findButton, pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

async function renderScan(cameraOptions) {
  const camera = createFakeCamera(cameraOptions);
  const app = await renderApp({ member: await createMember(), camera });
  await app.openTab('Scan');
  return { ...app, camera };
}

function findSearchBox() {
  return screen.findByLabelText('Search by medicine or salt');
}

describe('recognised text', () => {
  it('searches for the best match', async () => {
    const { user } = await renderScan();

    await user.press(await findButton('Use best match'));

    expect(await findSearchBox()).toHaveDisplayValue('PARACIP 500');
  });

  it('searches for another tapped line', async () => {
    const { user } = await renderScan();

    await user.press(await findButton('Paracetamol Tablets IP'));

    expect(await findSearchBox()).toHaveDisplayValue('Paracetamol Tablets IP');
  });

  it('disables Use best match until there is text', async () => {
    await renderScan({ scannerState: 'noText' });

    expect(await findButton('Use best match')).toBeDisabled();
  });

  it("discards the previous pack's text on the next visit", async () => {
    const { camera, openTab } = await renderScan();
    await findButton('PARACIP 500');

    await openTab('Search');
    camera.setState({ scannerState: 'noText' });
    await openTab('Scan');

    expect(screen.getByText('Looking for a name…')).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  it('starts scanning once it is granted', async () => {
    const { camera } = await renderScan({ permission: 'undetermined' });
    await screen.findByText('Allow camera access');

    await act(() => camera.answerPermissionRequest(true));

    expect(await findButton('PARACIP 500')).toBeOnTheScreen();
  });

  it('is not requested again after a refusal', async () => {
    const { camera } = await renderScan({ permission: 'undetermined' });

    await act(() => camera.answerPermissionRequest(false));

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(camera.getState().requestCount).toBe(1);
  });

  it('starts scanning after it is granted in Settings', async () => {
    const { camera, services, user } = await renderScan({
      permission: 'denied',
    });

    await user.press(await findButton('Open settings'));
    await act(() => camera.setState({ permission: 'granted' }));

    expect(services.links.settingsOpenCount).toBe(1);
    expect(await findButton('PARACIP 500')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('stops while another tab is open', async () => {
    const { camera, openTab } = await renderScan();
    expect(camera.getState().isRunning).toBe(true);

    await openTab('Search');

    expect(camera.getState().isRunning).toBe(false);
  });

  it('runs only while the app is in the foreground', async () => {
    const { camera, setIsForeground } = await renderScan();

    await setIsForeground(false);
    expect(camera.getState().isRunning).toBe(false);

    await setIsForeground(true);
    expect(camera.getState().isRunning).toBe(true);
  });

  it('turns the torch on', async () => {
    const app = await renderScan();

    await pressButton(app, 'Turn torch on');

    expect(app.camera.getState().isTorchOn).toBe(true);
  });

  it('turns the torch off again', async () => {
    const app = await renderScan();
    await pressButton(app, 'Turn torch on');

    await pressButton(app, 'Turn torch off');

    expect(app.camera.getState().isTorchOn).toBe(false);
  });

  it('offers no torch on a phone without one', async () => {
    await renderScan({ hasTorch: false });
    await findButton('PARACIP 500');

    expect(screen.queryByRole('button', { name: /torch/ })).toBeNull();
  });

  it('offers typing on a phone that cannot scan', async () => {
    const { user } = await renderScan({ scannerState: 'unavailable' });
    await screen.findByText('This phone cannot scan');

    await user.press(await findButton('Type instead'));

    expect(await findSearchBox()).toHaveDisplayValue('');
  });

  it('restarts after an error', async () => {
    const { camera, user } = await renderScan({ scannerState: 'error' });
    const retryButton = await findButton('Try again');

    camera.setState({ scannerState: 'reading' });
    await user.press(retryButton);

    expect(await findButton('PARACIP 500')).toBeOnTheScreen();
  });
});
