import { createHash, webcrypto } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export function digest(algorithm, bytes) {
  return webcrypto.subtle.digest(algorithm, bytes);
}

export async function digestStringAsync(
  algorithm,
  text,
  { encoding = 'hex' } = {}
) {
  return createHash(algorithm).update(text).digest(encoding);
}

export function getRandomValues(array) {
  return webcrypto.getRandomValues(array);
}
