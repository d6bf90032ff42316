// Usage: tsx dev/server/runWithBackend.ts COMMAND [ARGUMENT...]
import { quote } from 'shell-quote';

import { runCommandWithBackend } from './backend';

void runCommandWithBackend(quote(process.argv.slice(2))).then(process.exit);
