import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext.js';
import { useAppStore } from '../../context/StoresContext.js';

/** Returns `openOfficialText(url)`, which opens the web view, or explains that it needs a connection. */
export function useOpenOfficialText() {
  const navigation = useNavigation();
  const { connectivity } = useServices();
  const showToast = useAppStore('toast', (state) => state.showToast);
  return async (url) => {
    if (await connectivity.isOnline()) navigation.navigate('OfficialText', { url });
    else showToast('officialText.offline');
  };
}
