import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { ICON_FONT } from '../../components/Icon.js';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { createStores } from '../../store/createStores.js';

const FONTS = {
  ...ICON_FONT,
  [FONT_FAMILIES.regular]: require('../../assets/fonts/PublicSans-Regular.ttf'),
  [FONT_FAMILIES.semiBold]: require('../../assets/fonts/PublicSans-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/PublicSans-Bold.ttf'),
};

/** Loads the fonts and the stores. Returns `stores` or a storage `error`, and neither meanwhile. */
export function useStartup(services) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    if (outcome) return;
    // A font that fails to load leaves the system font, which is no reason to stop.
    Promise.all([createStores(services), loadAsync(FONTS).catch(() => {})]).then(
      ([stores]) => setOutcome({ stores }),
      (error) => setOutcome({ error }),
    );
  }, [outcome, services]);
  return { ...outcome, retryStartup: () => setOutcome(null) };
}
