import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { CompactSign } from 'jose';

const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const COMMON_NAME = '2.5.4.3';
const ASN1_NULL = Uint8Array.of(5, 0);

function nameOf(utf8String) {
  const value = new x509.AttributeValue({ utf8String });
  return new x509.Name([
    new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type: COMMON_NAME, value })]),
  ]);
}

const extension = (extnID, value) => new x509.Extension({ extnID, extnValue: new OctetString(value) });

/** A new key and its certificate, self-signed unless it has an `issuer`. */
function certify({
  name,
  issuer,
  issuerName,
  isCa,
  marker,
  curve = 'P-256',
  from = '2020-01-01',
  to = '2040-01-01',
}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: curve });
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: nameOf(issuerName ?? issuer?.name ?? name),
    subject: nameOf(name),
    validity: new x509.Validity({ notBefore: new Date(from), notAfter: new Date(to) }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      extension(x509.id_ce_basicConstraints, AsnConvert.serialize(new x509.BasicConstraints({ cA: isCa }))),
      ...(marker ? [extension(marker, ASN1_NULL)] : []),
    ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    issuer?.privateKey ?? privateKey,
  );
  const signed = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return { name, privateKey, certificate: new X509Certificate(Buffer.from(AsnConvert.serialize(signed))) };
}

export const newRoot = () => certify({ name: 'Mock Root', isCa: true, curve: 'P-384' });

/** Leaf, intermediate and root, shaped like the App Store's unless `flaws` says otherwise. */
export function chainUnder(root, flaws = {}) {
  const intermediate = certify({
    name: 'Mock Intermediate',
    issuer: root,
    isCa: true,
    curve: 'P-384',
    marker: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = certify({
    name: 'Mock Signer',
    issuer: intermediate,
    isCa: false,
    marker: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  });
  return [leaf, intermediate, root];
}

export function signWith(chain, payload, { alg = 'ES256', key = chain[0].privateKey } = {}) {
  const x5c = chain.map(({ certificate }) => certificate.raw.toString('base64'));
  return new CompactSign(Buffer.from(JSON.stringify(payload))).setProtectedHeader({ alg, x5c }).sign(key);
}
