export function createMemoryMediaStore() {
  const photos = new Map();
  return {
    photos,
    put: async (key, jpeg) => void photos.set(key, jpeg),
    get: async (key) => photos.get(key) ?? null,
    remove: async (key) => void photos.delete(key),
  };
}
