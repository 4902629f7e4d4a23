import { expect, test } from '../support/fixtures';

// Each state starts from the one before it.
const STATES = [
  ['requesting', {}, 'Allow camera access'],
  ['denied', { permission: 'denied' }, 'Camera access is off'],
  ['no-text', { permission: 'granted' }, 'Looking for a name'],
  ['live', { scannerState: 'reading' }, 'Tap the medicine name'],
];

function setCameraState(page, changes) {
  return page.evaluate(
    state => window.fakeServices.camera.setState(state),
    changes,
  );
}

test('scanning a strip', async ({ app, page }) => {
  const camera = { permission: 'undetermined', scannerState: 'noText' };
  await app.open({ login: 'retailer', camera });
  await app.openTab('Scan');

  for (const [name, cameraState, expectedText] of STATES) {
    await setCameraState(page, cameraState);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`scan-${name}`);
  }

  await page.getByRole('button', { name: 'Turn torch on' }).click();
  await app.saveScreenshot('scan-torch');
});

test('camera failures', async ({ app, page }) => {
  await app.open({ login: 'retailer', camera: { scannerState: 'error' } });
  await app.openTab('Scan');
  await expect(page.getByText('The camera stopped')).toBeVisible();
  await app.saveScreenshot('scan-error');

  await setCameraState(page, { scannerState: 'unavailable' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('This phone cannot scan')).toBeVisible();
  await app.saveScreenshot('scan-unavailable');
});
