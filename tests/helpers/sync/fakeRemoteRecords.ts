import { PULL_PAGE_SIZE } from '@/lib/sync/remoteRecords';

export function createRefusal() {
  return Object.assign(new Error('Missing or insufficient permissions'), {
    code: 'permission-denied',
  });
}

/** Firestore in memory, with the last-write-wins rule. It also refuses each record in `refusedIds`. */
export function createFakeRemoteRecords({ writesPerSecond = 1 } = {}) {
  // Insertion order is write order.
  const documents = new Map();
  const refusedIds = new Set();
  let writeCount = 0;

  function isAllowed(path, { id, updatedAt }) {
    const stored = documents.get(path);
    return (
      !refusedIds.has(id) && (!stored || updatedAt > stored.fields.updatedAt)
    );
  }

  return {
    refusedIds,
    async writeRecords(userId, entries) {
      const writes = entries.map(
        ({ collection, record: { syncState, ...fields } }) => ({
          path: `${userId}/${collection}/${fields.id}`,
          fields,
        })
      );
      if (!writes.every(({ path, fields }) => isAllowed(path, fields)))
        throw createRefusal();
      for (const { path, fields } of writes) {
        writeCount += 1;
        documents.delete(path);
        documents.set(path, {
          path,
          fields,
          cursor: {
            seconds: writeCount / writesPerSecond,
            nanoseconds: 0,
            id: fields.id,
          },
        });
      }
    },
    async readRecord(userId, { collection, id }) {
      return documents.get(`${userId}/${collection}/${id}`)?.fields ?? null;
    },
    async readChanges(userId, collection, cursor) {
      return [...documents.values()]
        .filter(({ path }) => path.startsWith(`${userId}/${collection}/`))
        .filter((document) => document.cursor.seconds > (cursor?.seconds ?? 0))
        .slice(0, PULL_PAGE_SIZE);
    },
  };
}
