import {
  formatKitCode,
  KIT_CODE_ALPHABET,
  kitCodeSchema,
} from '@/lib/domain/subscription/kitCode';

test.each([
  ['as printed', 'ACDE-FHJK-MNPR-3467'],
  ['in lower case', 'acde-fhjk-mnpr-3467'],
  ['without separators', 'ACDEFHJKMNPR3467'],
  ['with spaces and a line break', ' ACDE FHJK\u00a0MNPR  3467\n'],
  ['with typographic dashes', 'ACDE–FHJK—MNPR‑3467'],
])('parses a code typed %s', (_, text) => {
  expect(kitCodeSchema.parse(text)).toBe('ACDEFHJKMNPR3467');
});

test.each([
  ['empty text', ' - ', 'Enter the code'],
  ['a short code', 'ACDE-FHJK-MNPR-346', 'This has 15.'],
  ['oversized text', 'A'.repeat(100_000), 'This has 100000.'],
  ['a character outside the alphabet', 'ACDE-FHJK-MNPR-346o', 'never use “O”'],
])('names the problem with %s', (_, text, expectedMessage) => {
  expect(kitCodeSchema.safeParse(text).error.issues[0].message).toContain(
    expectedMessage
  );
});

test.each(['0ODQ', '1IL', '2Z', '5S', '6G', '8B', 'UV'])(
  'the alphabet has at most one of the look-alikes %s',
  (lookAlikes) => {
    const includedCharacters = [...lookAlikes].filter((character) =>
      KIT_CODE_ALPHABET.includes(character)
    );

    expect(includedCharacters.length).toBeLessThanOrEqual(1);
  }
);

test('formats a code in groups of four', () => {
  expect(formatKitCode('ACDEFHJKMNPR3467')).toBe('ACDE-FHJK-MNPR-3467');
});
