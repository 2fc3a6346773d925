import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and the leaf.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

const createMarkerExtension = (oid) => ({ extname: oid, extn: { null: '' } });
export const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Generates a chain shaped like Apple's, and a function that signs JWS payloads with its leaf. */
export function createCertificateChain() {
  const root = issueCertificate('Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Intermediate',
    [CA_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
    root,
  );
  const leaf = issueCertificate('Leaf', [createMarkerExtension(LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload, key = leaf.privateKey) {
    const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
    const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
    return `${content}.${signature.toString('base64url')}`;
  }
  return { rootCertificate: root.der, signPayload };
}
