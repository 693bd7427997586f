from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "content", "expected"),
    [
        ("GET", "/unknown", b"", (404, "not_found")),
        ("PUT", "/health", b"", (405, "method_not_allowed")),
        ("POST", "/auth/code", b"{", (422, "validation_error")),
        ("POST", "/auth/code", b'{"email": "\xff"}', (400, "bad_request")),
        ("POST", "/auth/code", b"[" * 100_000, (400, "bad_request")),
        ("POST", "/auth/code", rb'{"email": "a\u0000@example.com"}', (422, "validation_error")),
        ("POST", "/auth/code", rb'{"email": "a\ud800@example.com"}', (422, "validation_error")),
    ],
    ids=["path", "method", "syntax", "encoding", "nesting", "nul", "surrogate"],
)
def test_bad_request_has_the_uniform_body(client, method, path, content, expected):
    response = client.request(method, path, content=content, headers=JSON_HEADERS)

    assert response.json().keys() == {"code", "message"}
    assert (response.status_code, response.json()["code"]) == expected


def test_validation_error_names_the_field(client):
    response = client.post("/auth/verify", json={"email": "a@example.com", "code": "12"})

    assert response.json()["message"].startswith("body.code: ")


def test_unexpected_exception_does_not_reach_the_response(app):
    detail = uuid4().hex

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError(detail)

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert detail not in response.text


@pytest.mark.parametrize("installation_id", ["", "not-a-uuid"])
def test_invalid_installation_id_is_422(client, account, installation_id):
    response = client.delete(
        f"/sessions/{uuid4()}",
        params={"updatedAt": "2027-01-10T07:00:00.000Z"},
        headers={"X-Installation-Id": installation_id, **account.headers},
    )

    assert response.status_code == 422
    assert "X-Installation-Id" in response.json()["message"]
