import { selectionAsync } from 'expo-haptics';

export const haptics = {
  // A device with no vibrator rejects; the control also changes on screen.
  confirmSelection: () => selectionAsync().catch(() => {}),
};
