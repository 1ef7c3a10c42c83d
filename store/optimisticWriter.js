/**
 * Returns `writeChange(applyChange, persistChange)`, which resolves to whether the change was stored.
 * `onValue` receives the stored value with the pending changes applied, so that a failed write
 * reverts only its own change, whatever was queued after it.
 */
export function createOptimisticWriter({ initialValue, onValue, toastStore }) {
  const pendingChanges = new Set();
  let storedValue = initialValue;

  function publishValue() {
    onValue([...pendingChanges].reduce((value, applyChange) => applyChange(value), storedValue));
  }

  return async (applyChange, persistChange) => {
    pendingChanges.add(applyChange);
    publishValue();
    try {
      await persistChange();
      storedValue = applyChange(storedValue);
      pendingChanges.delete(applyChange);
      return true;
    } catch {
      pendingChanges.delete(applyChange);
      publishValue();
      toastStore.getState().showToast('toast.saveFailed');
      return false;
    }
  };
}
