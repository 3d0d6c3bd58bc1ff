import { X509Certificate } from 'node:crypto';
import { MINUTE_MS } from '@catkin/core/time/instants';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's root also vouches for developers' own certificates; only the App Store's carry these extensions.
const LEAF_EXTENSION = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';
const CLOCK_SLACK_MS = MINUTE_MS;

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function hasExtension({ raw }: X509Certificate, id: string): boolean {
  const { extensions } = AsnConvert.parse(raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === id) ?? false;
}

function isValidAt({ validFrom, validTo }: X509Certificate, ms: number): boolean {
  return Date.parse(validFrom) - CLOCK_SLACK_MS <= ms && ms <= Date.parse(validTo) + CLOCK_SLACK_MS;
}

/** The payload of a JWS that the App Store signed. Only `root` is trusted, never the root that the JWS brings. */
export async function signedPayload(jws: string, root: X509Certificate): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (x5c.length !== 3 || !leaf || !intermediate) throw new Error('The chain must have three certificates.');

  const isAppStoreChain =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION) &&
    hasExtension(leaf, LEAF_EXTENSION);
  if (!isAppStoreChain) throw new Error('The chain is not the App Store’s.');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = decodeJwt(jws);
  if (![leaf, intermediate, root].every((link) => isValidAt(link, Number(payload.signedDate)))) {
    throw new Error('A certificate was not valid at the time of signing.');
  }
  return payload;
}
