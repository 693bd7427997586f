import json
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from hoistwise import limits

ROUTES = [
    ("/auth/code", "application/json", limits.JSON_BODY_BYTES + 1),
    ("/ai/transcribe", "multipart/form-data; boundary=b", limits.AUDIO_BYTES + 10_001),
]
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="audio"; filename="a.m4a"\r\n\r\n'


@pytest.fixture
def connection(app, start_server):
    with closing(HTTPConnection(urlsplit(start_server(app)).netloc, timeout=30)) as connection:
        yield connection


def read_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


@pytest.mark.parametrize(("path", "content_type", "byte_count"), ROUTES)
def test_oversize_content_length_is_refused_before_the_body_is_sent(
    connection, path, content_type, byte_count
):
    headers = {"Content-Type": content_type, "Content-Length": byte_count}

    connection.request("POST", path, headers=headers)

    assert read_error(connection) == (413, "payload_too_large")


@pytest.mark.parametrize(("path", "content_type", "byte_count"), ROUTES)
def test_oversize_chunked_body_is_refused_before_it_ends(
    connection, path, content_type, byte_count
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    connection.request("POST", path, headers=headers)

    connection.send(b"%x\r\n%b\r\n" % (byte_count, FILE_PART_HEADER.ljust(byte_count)))

    assert read_error(connection) == (413, "payload_too_large")


def test_body_at_the_limit_is_accepted(client, account):
    response = client.patch(
        "/me",
        content=b'{"freeDiagnosisUsed": true}'.ljust(limits.JSON_BODY_BYTES),
        headers={"Content-Type": "application/json", **account.headers},
    )

    assert response.status_code == 200
