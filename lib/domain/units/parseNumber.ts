const SIGN_PATTERN = /^[-+−–] ?/;
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?[/⁄] ?(\d+)$/;
/** Captures the integer part, its separator and the decimal part. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([,. ])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d+)?$/;

/** Expands "18½" to "18 1⁄2", and collapses white space. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/\s+/g, ' ')
    .trim();
}

function removeGrouping(text: string, thousandsSeparators: string[]): string {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) return text;
  const [, integerPart, separator, decimalPart = ''] = match;
  return thousandsSeparators.includes(separator)
    ? integerPart.replaceAll(separator, '') + decimalPart
    : text;
}

function parseUnsignedNumber(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));

  const match = FRACTION_PATTERN.exec(text);
  if (!match) return NaN;
  const [, integerPart = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // "181/2" is more probably 18 1/2 than 90.5.
  return fraction < 1 ? Number(integerPart) + fraction : NaN;
}

/** Parses a decimal with a point or comma, or a fraction. Returns NaN unless all of `text` is one number. */
export function parseNumber(
  text: string,
  thousandsSeparators: string[] = [',']
): number {
  const normalizedText = normalizeText(text);
  const unsignedText = normalizedText.replace(SIGN_PATTERN, '');
  const magnitude = parseUnsignedNumber(
    removeGrouping(unsignedText, thousandsSeparators)
  );
  const isNegative =
    unsignedText !== normalizedText && !normalizedText.startsWith('+');
  return isNegative ? -magnitude : magnitude;
}
