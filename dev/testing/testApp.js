import shippedBundle from '../../assets/content/bundle.json';
import { createStores } from '../../store/createStores.js';
import { createFakeServer } from '../fakeServer/createFakeServer.js';
import { injectFaults } from '../injectFaults.js';
import { openMemoryConnection } from './memoryConnection.js';

/** The real tables and events with little vocabulary, which keeps repeated installs quick. */
export const SMALL_BUNDLE = {
  ...shippedBundle,
  diseaseRows: shippedBundle.diseaseRows.filter((row) => row.id.endsWith(':1')),
  substances: shippedBundle.substances.slice(0, 5),
  activities: [],
  diseaseTerms: [],
};

/** Starts the app's stores on real SQLite and the fake server, with no screens. */
export async function startTestApp({ fileBytes, ...serviceOverrides } = {}) {
  const server = createFakeServer(SMALL_BUNDLE);
  const faults = {};
  const network = { isOnline: true };
  let connection;
  let stores;

  async function startStores(bytes, overrides) {
    connection = await openMemoryConnection(bytes);
    stores = await createStores({
      openDatabase: async () => injectFaults(connection, faults),
      shippedBundle: SMALL_BUNDLE,
      apiOptions: server.apiOptions,
      connectivity: { isOnline: async () => network.isOnline },
      ...overrides,
    });
  }

  await startStores(fileBytes, serviceOverrides);
  const getState = (storeName) => stores[storeName].getState();
  return {
    server,
    faults,
    network,
    getState,
    exportFile: () => connection.exportFile(),
    restart: (overrides) => startStores(connection.exportFile(), overrides),
    checkForUpdate(scenarioName, isManual = false) {
      server.setScenario(scenarioName);
      return getState('update').checkForUpdate({ isManual });
    },
    refreshWatch(scenarioName) {
      server.setScenario(scenarioName);
      return getState('watch').refreshWatch();
    },
  };
}
