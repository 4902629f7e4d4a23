import { createObservableValue } from '../../src/utils/createObservableValue';

export function createFakeNetwork(isOnline = true) {
  const { getValue, setValue, subscribe } = createObservableValue(isOnline);
  return {
    getIsOnline: getValue,
    setIsOnline: setValue,
    subscribe,
    refreshStatus: async () => {},
  };
}

export function createFakeAppState() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { getIsForeground: getValue, setIsForeground: setValue, subscribe };
}

export function createFakeDialer({ hasTelephony = true } = {}) {
  const dialer = {
    hasTelephony,
    dialledNumbers: [],
    async dialNumber(phone) {
      if (dialer.hasTelephony) {
        dialer.dialledNumbers.push(phone);
      }
      return dialer.hasTelephony;
    },
  };
  return dialer;
}

export function createFakeClipboard() {
  const clipboard = {
    text: null,
    copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeLinks() {
  const links = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

/** `chooseFile` resolves to a `File`, or to null for a closed picker. */
export function createFakeDocumentPicker(chooseFile = () => null) {
  return {
    async pickSpreadsheet() {
      const file = await chooseFile();
      return file && { name: file.name, size: file.size, formPart: file };
    },
  };
}
