function movePhoto(key, source, destination) {
  if (source.has(key)) destination.set(key, source.get(key));
  source.delete(key);
}

export function createMemoryMediaStore() {
  const photos = new Map();
  const removedPhotos = new Map();
  return {
    photos,
    put: async (key, jpeg) => void photos.set(key, jpeg),
    get: async (key) => photos.get(key) ?? null,
    remove: async (key) => movePhoto(key, photos, removedPhotos),
    restore: async (key) => movePhoto(key, removedPhotos, photos),
  };
}
