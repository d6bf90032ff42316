/** A location provider that reports a fix only when the test calls `emitFix`. */
export function createManualLocation() {
  const listeners = new Set();
  const hasPermission = jest.fn().mockResolvedValue(true);

  return {
    hasPermission,
    requestPermission: hasPermission,
    async watchPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getWatchCount: () => listeners.size,
    emitFix(changes = {}) {
      const fix = {
        lat: 45.2331,
        lon: -111.7516,
        accuracyM: 8,
        fixedAt: Date.now(),
        ...changes,
      };
      for (const listener of listeners) listener(fix);
    },
  };
}
