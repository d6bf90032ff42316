/**
 * Holds each request and each response in a queue until the test delivers it,
 * drops it, or times out its caller.
 */
export function createSimulatedNetwork(server) {
  const messages = [];

  function sendRequest(connection, handleRequest) {
    return new Promise((resolve, reject) => {
      // A terminated process observes no response and no timeout.
      const createSettleCallback = (callback, value) => () =>
        connection.isOpen && callback(value);
      const timeOut = createSettleCallback(reject, new Error('timeout'));
      async function deliverRequest() {
        const deliver = await handleRequest().then(
          (result) => createSettleCallback(resolve, result),
          (error) => createSettleCallback(reject, error)
        );
        messages.push({ deliver, timeOut });
      }
      messages.push({ deliver: deliverRequest, timeOut });
    });
  }

  return {
    hasMessages: () => messages.length > 0,
    deliverMessage: async () => messages.shift()?.deliver(),
    dropMessage: () => messages.shift()?.timeOut(),
    /** A request that has timed out can still reach the server. */
    timeOutMessage: () => messages[0]?.timeOut(),
    reorderMessages: () => messages.reverse(),
    /** Returns the connection of one app process. Only `catches` holds records. */
    openConnection() {
      const connection = {
        isOpen: true,
        writeRecords: (...request) =>
          sendRequest(connection, () => server.writeRecords(...request)),
        readRecord: (...request) =>
          sendRequest(connection, () => server.readRecord(...request)),
        readChanges: async (userId, collection, cursor) =>
          collection === 'catches'
            ? sendRequest(connection, () =>
                server.readChanges(userId, collection, cursor)
              )
            : [],
      };
      return connection;
    },
  };
}
