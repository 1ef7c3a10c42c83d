import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves to whether `text` reached the clipboard. */
  copyText: (text) => setStringAsync(text).catch(() => false),
};
