import { useServices } from '../../context/ServicesContext.js';
import { useAppStore } from '../../context/StoresContext.js';

/** Returns `copyText(text, successMessageKey)`, which reports its outcome in a toast. */
export function useCopyText() {
  const { clipboard } = useServices();
  const showToast = useAppStore('toast', (state) => state.showToast);
  return async (text, successMessageKey) => {
    showToast((await clipboard.copyText(text)) ? successMessageKey : 'toast.copyFailed');
  };
}
