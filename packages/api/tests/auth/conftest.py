import pytest

from hoistwise_dev.smtp_sink import Inbox
from tests.support.smtp import serve_smtp

EMAIL = "mechanic@example.com"


@pytest.fixture
def inbox(settings):
    inbox = Inbox()
    with serve_smtp(inbox) as port:
        settings.smtp_url = f"smtp://127.0.0.1:{port}"
        yield inbox


@pytest.fixture
def request_code(client, inbox):
    def request_sign_in_code(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return inbox.latest_messages[email.strip().lower()].code

    return request_sign_in_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def sign_in(request_code, verify_code):
    """`sign_in()` completes the email flow and returns the Authorization header."""
    return lambda: {"Authorization": f"Bearer {verify_code(request_code()).json()['token']}"}
