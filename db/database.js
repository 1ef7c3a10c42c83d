/**
 * Wraps an expo-sqlite `connection` so that operations run one at a time, in call order.
 * Without the queue, a statement would join, and roll back with, any transaction in progress.
 */
export function createDatabase(connection) {
  let queueTail = Promise.resolve();

  function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    selectRows: (sql, parameters = []) =>
      enqueueOperation(() => connection.getAllAsync(sql, parameters)),
    runStatement: (sql, parameters = []) =>
      enqueueOperation(() => connection.runAsync(sql, parameters)),
    runTransaction: (task) =>
      enqueueOperation(() => connection.withTransactionAsync(() => task(connection))),
  };
}
