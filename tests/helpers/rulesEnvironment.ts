import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/config';

/** Loads the rules into an empty emulator project that only the calling test file uses. */
export function setUpRulesEnvironment(projectId) {
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied request.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.clearFirestore();
  });
  afterAll(() => environment.cleanup());

  return {
    connectAs: (userId, claims = {}) =>
      environment.authenticatedContext(userId, claims).firestore(),
    connectSignedOut: () => environment.unauthenticatedContext().firestore(),
    /** Writes as the server does. */
    seedDocuments: (documentsByPath) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore();
        for (const [path, fields] of Object.entries(documentsByPath))
          await firestore.doc(path).set(fields);
      }),
  };
}
