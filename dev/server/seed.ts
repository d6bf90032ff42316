import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { publishCatalogDocuments } from '@/tools/admin/publishCatalogDocuments';

import { SAMPLE_KIT_CODES } from '../kitCodes';
import { LOGIN_KINDS } from '../logins';
import { createTestUser } from './createTestUser';
import { adminFirestore } from './emulatorAdmin';
import { seedGuideReports } from './seedReports';
import { seedKitCodes } from './seedSubscriptions';

async function seedEmulators(): Promise<void> {
  await Promise.all(LOGIN_KINDS.map((kind) => createTestUser(kind, {}, kind)));
  await publishCatalogDocuments(adminFirestore, bundledCatalog);
  await seedGuideReports();
  await seedKitCodes();
  console.log(`Sample kit codes: ${SAMPLE_KIT_CODES.join(', ')}`);
}

void seedEmulators();
