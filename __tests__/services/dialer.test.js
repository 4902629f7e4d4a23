import { createDialer } from '../../src/services/dialer';

const PHONE = '+919000000001';

function createLinking({ canOpen, opens }) {
  return {
    canOpenURL: async () => canOpen,
    openURL: jest.fn(() =>
      opens
        ? Promise.resolve()
        : Promise.reject(new Error('Unable to open URL')),
    ),
  };
}

it('dials although canOpenURL is false, as on Android 11', async () => {
  const linking = createLinking({ canOpen: false, opens: true });

  expect(await createDialer(linking).dialNumber(PHONE)).toBe(true);
  expect(linking.openURL).toHaveBeenCalledWith(`tel:${PHONE}`);
});

it('reports a device without telephony', async () => {
  const linking = createLinking({ canOpen: false, opens: false });

  expect(await createDialer(linking).dialNumber(PHONE)).toBe(false);
});

it('does not mistake a cancelled iOS confirmation for missing telephony', async () => {
  const linking = createLinking({ canOpen: true, opens: false });

  expect(await createDialer(linking).dialNumber(PHONE)).toBe(true);
});
