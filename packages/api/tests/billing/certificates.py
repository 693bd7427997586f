"""Generates certificate chains that have the shape of Apple's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509 import ocsp

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
OCSP_HOST = "ocsp.invalid"
VALIDITY = timedelta(days=365)


class Certificate:
    def __init__(self, common_name, issuer=None, marker_oid=None, is_ca=True):
        self.issuer = issuer or self
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
        now = datetime.now(UTC)
        ocsp_location = x509.AccessDescription(
            x509.AuthorityInformationAccessOID.OCSP,
            x509.UniformResourceIdentifier(f"http://{OCSP_HOST}/ocsp"),
        )
        key_usage = x509.KeyUsage(True, False, False, False, False, is_ca, is_ca, False, False)
        extensions = [
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(self.issuer.key.public_key()),
            x509.AuthorityInformationAccess([ocsp_location]),
        ]
        if marker_oid:
            extensions.append(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\5\0")
            )
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(self.issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - VALIDITY)
            .not_valid_after(now + VALIDITY)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(key_usage, critical=True)
        )
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        self.x509 = builder.sign(self.issuer.key, hashes.SHA256())
        self.der = self.x509.public_bytes(serialization.Encoding.DER)

    def create_ocsp_response(self, is_revoked):
        now = datetime.now(UTC)
        return (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=self.x509,
                issuer=self.issuer.x509,
                algorithm=hashes.SHA256(),
                cert_status=ocsp.OCSPCertStatus.REVOKED if is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now,
                next_update=now + timedelta(hours=1),
                revocation_time=now if is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, self.issuer.x509)
            .sign(self.issuer.key, hashes.SHA256())
            .public_bytes(serialization.Encoding.DER)
        )


class CertificateChain:
    def __init__(self, root=None, leaf_oid=LEAF_OID):
        self.root = root or Certificate("Test Root")
        self.intermediate = Certificate("Test Intermediate", self.root, INTERMEDIATE_OID)
        self.leaf = Certificate("Test Leaf", self.intermediate, leaf_oid, is_ca=False)

    def sign_payload(self, payload, key=None):
        x5c = [b64encode(item.der).decode() for item in (self.leaf, self.intermediate, self.root)]
        signing_key = jwt.Key.load(key or self.leaf.key, "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers={"x5c": x5c})


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
