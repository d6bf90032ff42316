import {
  createECDH,
  createHash,
  createPrivateKey,
  createPublicKey,
  X509Certificate,
} from 'node:crypto';

import { KJUR } from 'jsrsasign';

/** The extensions by which Apple marks its intermediate and signing certificates. */
const INTERMEDIATE_EXTENSION = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const SIGNER_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

/** Returns a P-256 key in PEM form. It depends only on `name`, so every process has the same key. */
export function derivePrivateKey(name: string): string {
  const scalar = createHash('sha256').update(name).digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(scalar);
  const point = curve.getPublicKey();
  const key = {
    kty: 'EC',
    crv: 'P-256',
    d: scalar.toString('base64url'),
    x: point.subarray(1, 33).toString('base64url'),
    y: point.subarray(33).toString('base64url'),
  };
  return createPrivateKey({ key, format: 'jwk' })
    .export({ type: 'pkcs8', format: 'pem' })
    .toString();
}

function createCertificate(
  subject: string,
  issuer: string,
  extensions: { extname: string }[]
): string {
  const publicKey = createPublicKey(derivePrivateKey(subject));
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject}` },
    issuer: { str: `/CN=${issuer}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: derivePrivateKey(issuer),
  });
  return new X509Certificate(certificate.getPEM()).raw.toString('base64');
}

export const SIGNER_KEY = derivePrivateKey('Mock signer');
export const ROOT_CERTIFICATE = createCertificate('Mock root', 'Mock root', [
  AUTHORITY_EXTENSION,
]);
export const CERTIFICATE_CHAIN = [
  createCertificate('Mock signer', 'Mock intermediate', [SIGNER_EXTENSION]),
  createCertificate('Mock intermediate', 'Mock root', [
    AUTHORITY_EXTENSION,
    INTERMEDIATE_EXTENSION,
  ]),
  ROOT_CERTIFICATE,
];
