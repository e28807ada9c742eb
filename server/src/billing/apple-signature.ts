// @peculiar/x509 needs it loaded first.
import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { invalidReceipt } from './store';

// Apple's root also vouches for every developer's certificate. These extensions mark the App Store's own.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificate = z.string().transform((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificate, certificate, z.string()]) });
const datedSchema = z.looseObject({ signedDate: z.number() });

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, at: number) =>
  Date.parse(validFrom) <= at && at <= Date.parse(validTo);

const isMarked = (subject: X509Certificate, oid: string) =>
  new ParsedCertificate(subject.toString()).getExtension(oid) !== null;

/** The content of a JWS from the App Store. The root that it brings along is ignored for the configured one. */
export async function readSignedByApple<Content>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Content>,
): Promise<Content> {
  try {
    const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
    const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const content = datedSchema.parse(JSON.parse(Buffer.from(payload).toString()));
    const trusted =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      isMarked(intermediate, INTERMEDIATE_OID) &&
      isMarked(leaf, RECEIPT_SIGNER_OID) &&
      [leaf, intermediate, root].every((link) => isValidAt(link, content.signedDate));
    if (!trusted) throw new Error('Not signed by the App Store');
    return schema.parse(content);
  } catch {
    throw invalidReceipt();
  }
}
