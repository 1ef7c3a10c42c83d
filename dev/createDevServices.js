import { createDeviceServices } from '../device/createDeviceServices.js';
import { createFakeServer } from './fakeServer/createFakeServer.js';
import { injectFaults } from './injectFaults.js';
import { createMailStandIns } from './standIns/mailStandIns.js';
import { RefreshControl } from './standIns/RefreshControl.js';
import { WebPage } from './standIns/WebPage.js';

/**
 * Creates the device services, with stand-ins for what a browser lacks, and their `controls`.
 * docs/development.md lists the `parameters`, which come from the page address.
 */
export function createDevServices({ api, scenario, fontScale = 1, mail, failingSql }) {
  const deviceServices = createDeviceServices();
  const server = createFakeServer(deviceServices.shippedBundle, scenario);
  const faults = { failingSql };
  return {
    controls: { server, faults },
    services: {
      ...deviceServices,
      ...createMailStandIns({ hasAccount: mail !== 'none' }),
      apiOptions: api ? { baseUrl: api } : server.apiOptions,
      openDatabase: async () => injectFaults(await deviceServices.openDatabase(), faults),
      textSize: { ...deviceServices.textSize, getFontScale: () => Number(fontScale) },
      RefreshControl,
      WebPage,
    },
  };
}
