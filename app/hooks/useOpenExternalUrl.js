import { Linking } from 'react-native';

import { useAppStore } from '../../context/StoresContext.js';

/** Returns `openExternalUrl(url)`, which hands `url` to the dialler or the browser. */
export function useOpenExternalUrl() {
  const showToast = useAppStore('toast', (state) => state.showToast);
  return (url) => Linking.openURL(url).catch(() => showToast('toast.linkFailed'));
}
