import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { createCatalogStore } from '@/lib/store/catalogStore';
import { connectEmptyProject } from '@/tests/helpers/connectEmptyProject';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';
import { publishCatalogDocuments } from '@/tools/admin/publishCatalogDocuments';

const newerCatalog = {
  ...bundledCatalog,
  version: bundledCatalog.version + 1,
  tutorials: [
    ...bundledCatalog.tutorials,
    { ...bundledCatalog.tutorials[0], id: 'albright' },
  ],
};

let adminFirestore;
let services;
let store;

// The catalog is global, so each test publishes to its own emulator project.
beforeEach(() => {
  const project = connectEmptyProject();
  adminFirestore = project.adminFirestore;
  services = {
    firebase: { firestore: project.firestore },
    storage: createMemoryStorage(),
  };
  store = createCatalogStore(services);
});
afterEach(() => adminFirestore.terminate());

async function refreshCatalog() {
  await store.getState().refreshCatalog();
  return store.getState().catalog;
}

async function loadCatalogAfterRestart() {
  const restartedStore = createCatalogStore(services);
  await restartedStore.getState().loadStoredCatalog();
  return restartedStore.getState().catalog;
}

describe('a newer published catalog', () => {
  beforeEach(() => publishCatalogDocuments(adminFirestore, newerCatalog));

  it('replaces the bundled one, also after a restart', async () => {
    expect(await refreshCatalog()).toEqual(newerCatalog);
    expect(await loadCatalogAfterRestart()).toEqual(newerCatalog);
  });

  it.each([
    [
      'a missing document',
      () => adminFirestore.doc('tutorials/albright').delete(),
    ],
    [
      'an empty list',
      () => adminFirestore.doc('catalog/index').update({ advice: [] }),
    ],
    [
      'an invalid field',
      () => adminFirestore.doc('insects/mayfly').update({ name: 7 }),
    ],
    [
      'mixed versions',
      () =>
        adminFirestore
          .doc('catalog/version')
          .set({ version: newerCatalog.version + 1 }),
    ],
  ])('is ignored with %s', async (_, corruptCatalog) => {
    await corruptCatalog();

    expect(await refreshCatalog()).toBe(bundledCatalog);
  });

  it('cannot be published again with the same version', () =>
    expect(
      publishCatalogDocuments(adminFirestore, newerCatalog)
    ).rejects.toThrow('must be greater than the published version'));

  it('loses the documents that the next version omits', async () => {
    await publishCatalogDocuments(adminFirestore, {
      ...bundledCatalog,
      version: newerCatalog.version + 1,
    });

    expect((await adminFirestore.doc('tutorials/albright').get()).exists).toBe(
      false
    );
  });
});

describe('the bundled catalog stays in use', () => {
  it('when nothing is published', async () => {
    expect(await refreshCatalog()).toBe(bundledCatalog);
  });

  it('when the same version is published', async () => {
    await publishCatalogDocuments(adminFirestore, bundledCatalog);

    expect(await refreshCatalog()).toBe(bundledCatalog);
  });

  it.each([
    ['corrupt', '{"version":'],
    [
      'not newer',
      JSON.stringify({ ...newerCatalog, version: bundledCatalog.version }),
    ],
  ])('when the stored catalog is %s', async (_, json) => {
    await services.storage.setItem('catalog', json);

    expect(await loadCatalogAfterRestart()).toBe(bundledCatalog);
  });
});
