import { getLocales } from 'expo-localization';

import { selectLanguage } from '../i18n/index.js';

/** Frames the app at phone size on a desktop, and scales its text as a phone does: icons excepted. */
export function applyPageStyle(fontScale) {
  const style = document.createElement('style');
  style.textContent = `
    html, input { text-size-adjust: ${fontScale * 100}% !important; }
    [style*='material-community'] { text-size-adjust: 100%; }
    @media (pointer: fine) and (min-width: 600px) {
      html { display: grid; place-items: center; background: #3a3a3a; }
      body { width: 390px; height: min(844px, 100vh); border-radius: 16px; transform: scale(1); }
    }
  `;
  document.head.append(style);
  document.documentElement.lang = selectLanguage(getLocales());
}
