/** `linking` is React Native's `Linking`. */
export function createDialer(linking) {
  /** Resolves to false when the device cannot place calls. */
  async function dialNumber(phone) {
    const url = `tel:${phone}`;
    try {
      // `canOpenURL` is not asked first: Android 11+ can deny a working dialer.
      await linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its call confirmation.
      return linking.canOpenURL(url).catch(() => false);
    }
  }

  return { dialNumber };
}
