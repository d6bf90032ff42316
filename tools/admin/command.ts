import { parseArgs } from 'node:util';

import { z } from 'zod';

/** Parses this process's arguments, which are one `--name VALUE` per field of `optionsSchema`. */
export function parseOptions<Schema extends z.ZodObject>(
  optionsSchema: Schema
): z.output<Schema> {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [
        name,
        { type: 'string' } as const,
      ])
    ),
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  return options.data;
}

/** Prints the message of `error` without its stack, and sets exit code 1. */
export function reportCommandFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
