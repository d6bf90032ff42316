// Usage: npm run admin:role -- --user EMAIL_OR_USER_ID --role guide|angler|admin
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.

import { z } from 'zod';

import { assignRole, getUser } from '@/functions/src/roles/assignRole';
import { userProfileSchema } from '@/lib/domain/user';

import { parseOptions, reportCommandFailure } from './command';

const optionsSchema = z.object({
  user: z.string('--user must be an email address or a user ID').trim().min(1),
  role: z
    .string('--role must be guide, angler or admin')
    .trim()
    .toLowerCase()
    .pipe(userProfileSchema.shape.role.unwrap()),
});

async function setRole(): Promise<void> {
  const options = parseOptions(optionsSchema);

  const { uid } = await getUser(options.user);
  await assignRole(uid, options.role);
  console.log(`User ${uid} has the ${options.role} role`);
}

setRole().catch(reportCommandFailure);
