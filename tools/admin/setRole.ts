// Usage: npm run admin:role -- --user EMAIL_OR_USER_ID --role guide|angler|admin
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { assignRole, getUser } from '@/functions/src/roles/assignRole';
import { userProfileSchema } from '@/lib/domain/user';

const optionsSchema = z.object({
  user: z.string('--user must be an email address or a user ID').trim().min(1),
  role: z
    .string('--role must be guide, angler or admin')
    .trim()
    .toLowerCase()
    .pipe(userProfileSchema.shape.role.unwrap()),
});

async function setRole(): Promise<void> {
  const { values } = parseArgs({
    options: { user: { type: 'string' }, role: { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));

  const { uid } = await getUser(options.data.user);
  await assignRole(uid, options.data.role);
  console.log(`User ${uid} has the ${options.data.role} role`);
}

setRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
