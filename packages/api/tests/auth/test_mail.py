import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import AnyUrl
from sqlalchemy import select

from hoistwise.modules.auth import mail
from hoistwise.modules.auth.models import SignInCode
from hoistwise_dev.smtp_sink import Inbox
from tests.auth.conftest import EMAIL
from tests.support.smtp import serve_smtp

TLS_MODES = [("smtp", "tls_context"), ("smtps", "implicit_tls_context")]


class RecipientRejectingHandler:
    async def handle_RCPT(self, *_arguments):  # noqa: N802
        return "550 No such user"


class TemporarilyFailingHandler:
    async def handle_RCPT(self, *_arguments):  # noqa: N802
        return "451 Try again later"


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def send_code(client, settings):
    def send_through_server(url_prefix="smtp://", handler=None, **smtp_options):
        with serve_smtp(handler or Inbox(), **smtp_options) as port:
            settings.smtp_url = f"{url_prefix}127.0.0.1:{port}"
            return client.post("/auth/code", json={"email": EMAIL})

    return send_through_server


@pytest.fixture
def remote_host(monkeypatch):
    """Apply the rules for a remote host to the test's loopback server."""
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", frozenset())


def create_server_context(authority, hostname="127.0.0.1"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


def test_message_states_the_code_and_its_lifetime(request_code, inbox):
    code = request_code()

    message = inbox.latest_messages[EMAIL]
    assert code in message.subject
    assert "10 minutes" in message.text


@pytest.mark.parametrize(("scheme", "option"), TLS_MODES)
@pytest.mark.usefixtures("remote_host")
def test_trusted_certificate_is_accepted(send_code, trusted_authority, scheme, option):
    response = send_code(f"{scheme}://", **{option: create_server_context(trusted_authority)})

    assert response.status_code == 204


@pytest.mark.parametrize(("scheme", "option"), TLS_MODES)
@pytest.mark.usefixtures("remote_host")
def test_untrusted_certificate_is_rejected(send_code, trusted_authority, scheme, option):
    response = send_code(f"{scheme}://", **{option: create_server_context(trustme.CA())})

    assert response.json()["code"] == "email_unavailable"


@pytest.mark.usefixtures("remote_host")
def test_certificate_of_another_host_is_rejected(send_code, trusted_authority):
    response = send_code(tls_context=create_server_context(trusted_authority, "mail.example.com"))

    assert response.json()["code"] == "email_unavailable"


def test_loopback_relay_may_have_an_untrusted_certificate(send_code):
    assert send_code(tls_context=create_server_context(trustme.CA())).status_code == 204


@pytest.mark.parametrize("sender", ["sign-in@localhost", "Hoistwise <sign-in@hoistwise.test>"])
def test_sender_may_have_a_special_use_domain(send_code, settings, sender):
    settings.email_from = sender

    assert send_code().status_code == 204


def test_percent_encoded_credentials_are_decoded(send_code, trusted_authority):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"a@b", b"p/w"), handled=False)

    response = send_code(
        "smtp://a%40b:p%2Fw@",
        tls_context=create_server_context(trusted_authority),
        authenticator=authenticate,
        auth_required=True,
    )

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("url", "expected"),
    [("smtp://mail.example.com", True), ("smtp://localhost", False), ("smtp://[::1]", False)],
)
def test_starttls_is_required_except_on_loopback(url, expected):
    assert mail.requires_starttls(AnyUrl(url)) is expected


def test_server_without_required_starttls_receives_no_message(send_code, remote_host):
    inbox = Inbox()

    response = send_code(handler=inbox)

    assert (response.json()["code"], inbox.latest_messages) == ("email_unavailable", {})


def test_rejected_recipient_is_reported(send_code):
    assert send_code(handler=RecipientRejectingHandler()).json()["code"] == "email_rejected"


def test_temporary_recipient_failure_is_reported_as_an_outage(send_code):
    assert send_code(handler=TemporarilyFailingHandler()).json()["code"] == "email_unavailable"


def test_smtp_outage_is_reported_and_stores_no_code(client, database):
    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
    assert database.scalar(select(SignInCode)) is None


def test_retries_during_an_smtp_outage_do_not_use_the_email_limit(client, settings, send_code):
    settings.codes_per_email_per_hour = 1
    for _ in range(3):
        client.post("/auth/code", json={"email": EMAIL})

    assert send_code().status_code == 204
