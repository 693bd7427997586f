import json
import logging
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import Integer, cast, literal, select
from websockets.sync.client import connect

from hoistwise.database import DatabaseSession
from hoistwise.logs import configure_logging
from tests.support.servers import serve_app

USER_TEXT = uuid4().hex


@pytest.fixture
def capture_logs(capsys, monkeypatch):
    """`capture_logs(action)` returns what `action` logs with the production configuration."""

    def capture_action_logs(action):
        with monkeypatch.context() as patch:
            patch.setattr(logging.root, "handlers", [])
            configure_logging()
            action()
        output = capsys.readouterr()
        return output.out + output.err

    return capture_action_logs


@pytest.fixture
def capture_request_logs(app, capture_logs):
    @app.post("/exception")
    async def raise_nested_errors():
        raise ExceptionGroup(USER_TEXT, [KeyError(USER_TEXT)]) from ValueError(USER_TEXT)

    @app.post("/sql-error")
    async def execute_invalid_cast(database: DatabaseSession):
        await database.execute(select(cast(literal(USER_TEXT), Integer)))

    def send_request(path):
        with serve_app(app) as base_url:
            httpx2.post(f"{base_url}{path}", json={"email": f"{USER_TEXT}@example.com"})

    return lambda path: capture_logs(lambda: send_request(path))


def find_event(output, name):
    return next(event for event in map(json.loads, output.splitlines()) if event["event"] == name)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/exception", 500),
        ("/sql-error", 500),
        ("/auth/verify", 422),
        ("/auth/code", 503),
        (f"/{USER_TEXT}?query={USER_TEXT}", 404),
    ],
    ids=["exception", "sql", "validation", "smtp", "url"],
)
def test_failed_request_is_logged_without_user_text(capture_request_logs, path, expected_status):
    output = capture_request_logs(path)

    assert find_event(output, "request")["status_code"] == expected_status
    assert USER_TEXT not in output


def test_request_is_logged_with_its_route(capture_request_logs):
    assert find_event(capture_request_logs("/auth/verify"), "request")["route"] == "/auth/verify"


def test_exception_is_logged_with_its_types_and_frames(capture_request_logs):
    group, cause = find_event(capture_request_logs("/exception"), "unhandled_exception")[
        "exception"
    ]

    assert group["frames"][-1].endswith("in raise_nested_errors")
    assert group["exceptions"][0]["type"] == "builtins.KeyError"
    assert cause["type"] == "builtins.ValueError"


def test_library_warning_is_logged_without_its_arguments(capture_logs):
    output = capture_logs(lambda: logging.getLogger("library").warning("Invalid: %s", USER_TEXT))

    assert json.loads(output)["event"] == "Invalid: %s"


def test_websocket_is_logged_without_its_address_and_query(app, capture_logs):
    def open_socket():
        with serve_app(app) as base_url:
            url = f"{base_url.replace('http', 'ws')}/events?query={USER_TEXT}"
            with connect(url, proxy=None):
                pass

    output = capture_logs(open_socket)

    assert USER_TEXT not in output
    assert "127.0.0.1" not in output
