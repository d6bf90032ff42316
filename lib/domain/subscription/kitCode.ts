import { z } from 'zod';

/** Omits the look-alikes 0, O and Q; 1, I and L; 2 and Z; 5 and S; 8 and B; U and V; and G. */
export const KIT_CODE_ALPHABET = '34679ACDEFHJKMNPRTWXY';
/** 70 bits, which is too many to recover a code from its stored hash. */
export const KIT_CODE_LENGTH = 16;

/** Whitespace, the hyphen, and the dashes that keyboards and email substitute for it. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;

function findCodeProblem(code: string): string | null {
  if (code === '') return 'Enter the code from the card in your kit.';
  if (code.length !== KIT_CODE_LENGTH) {
    return `A kit code has ${KIT_CODE_LENGTH} letters and numbers. This has ${code.length}.`;
  }
  const invalidCharacter = [...code].find(
    (character) => !KIT_CODE_ALPHABET.includes(character)
  );
  return invalidCharacter
    ? `Kit codes never use “${invalidCharacter}”. Check that spot on your card.`
    : null;
}

/** Parses typed text to a code in upper case, without separators. */
export const kitCodeSchema = z
  .string()
  .overwrite((text) => text.replace(SEPARATOR_PATTERN, '').toUpperCase())
  .superRefine((code, context) => {
    const message = findCodeProblem(code);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** Returns a parsed `code` as it is printed, in groups of four. */
export function formatKitCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
