import { openDatabaseAsync } from 'expo-sqlite';

let connectionPromise = null;

/** Opens the app's one connection. A failed attempt is not cached, so that a retry opens again. */
export function openDatabase() {
  connectionPromise ??= openDatabaseAsync('repere-mp.db').catch((error) => {
    connectionPromise = null;
    throw error;
  });
  return connectionPromise;
}
