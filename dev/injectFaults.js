/**
 * Wraps an SQLite `connection` so that a statement fails if it contains `faults.failingSql`.
 * `faults.pendingCallCount` tells a test when the database is idle.
 */
export function injectFaults(connection, faults) {
  faults.pendingCallCount = 0;
  const wrapMethod =
    (methodName) =>
    async (sqlOrTask, ...parameters) => {
      if (
        faults.failingSql &&
        typeof sqlOrTask === 'string' &&
        sqlOrTask.includes(faults.failingSql)
      ) {
        throw new Error(`Injected failure of a statement with "${faults.failingSql}"`);
      }
      faults.pendingCallCount += 1;
      try {
        return await connection[methodName](sqlOrTask, ...parameters);
      } finally {
        faults.pendingCallCount -= 1;
      }
    };
  const methodNames = ['execAsync', 'getAllAsync', 'runAsync', 'withTransactionAsync'];
  return Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)]));
}
