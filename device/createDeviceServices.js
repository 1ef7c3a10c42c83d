import { RefreshControl } from 'react-native';

import shippedBundle from '../assets/content/bundle.json';
import { clipboard } from './clipboard.js';
import { createConnectivity } from './connectivity.js';
import { openDatabase } from './database.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { mail } from './mail.js';
import { textSize } from './textSize.js';
import { WebPage } from './WebPage.js';

/** Creates the `services` of App for iOS and Android. */
export function createDeviceServices() {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  return {
    apiOptions: baseUrl ? { baseUrl } : null,
    clipboard,
    connectivity: createConnectivity(),
    files,
    haptics,
    mail,
    openDatabase,
    RefreshControl,
    shippedBundle,
    textSize,
    WebPage,
  };
}
