import 'reflect-metadata';
import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';
import { INTERMEDIATE_OID, RECEIPT_SIGNER_OID } from '../src/billing/apple-signature';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue(name, issuer, { ca = true, oid = undefined, notAfter = new Date('2099-01-01') }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new BasicConstraintsExtension(ca, undefined, true),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { keys, certificate };
}

/** A chain shaped like the App Store's. `flaws` changes a link, and `under` reuses another chain's root. */
export async function certificateChain({ under = undefined, ...flaws } = {}) {
  const authority = under?.authority ?? (await issue('Test Root', null, {}));
  const intermediate = await issue('Test Intermediate', authority, {
    oid: INTERMEDIATE_OID,
    ...flaws.intermediate,
  });
  const leaf = await issue('Test Signer', intermediate, {
    ca: false,
    oid: RECEIPT_SIGNER_OID,
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, authority].map(({ certificate }) => certificate.toString('base64'));
  return {
    authority,
    x5c,
    root: new X509Certificate(authority.certificate.toString('pem')),
    sign: (content, header = {}) =>
      new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...content })))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(KeyObject.from(leaf.keys.privateKey)),
  };
}
