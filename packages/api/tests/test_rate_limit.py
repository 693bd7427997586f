import asyncio
from datetime import UTC, datetime, timedelta

import httpx2
import pytest
import time_machine

from hoistwise.errors import RateLimitedError
from hoistwise.rate_limit import HOUR, WorkerRateLimiter, enforce_rate_limit

VERIFICATION = {"email": "mechanic@example.com", "code": "000000"}
START_TIME = datetime(2027, 1, 10, 7, tzinfo=UTC)


@pytest.fixture(autouse=True)
def one_request_per_ip(settings):
    settings.verifications_per_ip_per_hour = 1


def send_two_requests(client, interval):
    with time_machine.travel(START_TIME, tick=False) as clock:
        client.post("/auth/verify", json=VERIFICATION)
        clock.shift(interval)
        return client.post("/auth/verify", json=VERIFICATION)


def get_limited_flags(base_url, forwarded_for_values):
    responses = [
        httpx2.post(
            f"{base_url}/auth/verify", json=VERIFICATION, headers={"X-Forwarded-For": value}
        )
        for value in forwarded_for_values
    ]
    return [response.status_code == 429 for response in responses]


def test_429_states_the_remaining_wait(client):
    response = send_two_requests(client, timedelta(minutes=59))

    assert response.headers["Retry-After"] == "60"
    assert "60 seconds" in response.json()["message"]


def test_limit_resets_after_the_window(client):
    assert send_two_requests(client, HOUR).status_code != 429


@pytest.mark.anyio
async def test_parallel_requests_cannot_exceed_the_limit(session_factory):
    async def count_request():
        async with session_factory() as database:
            await enforce_rate_limit(database, "key", 5, HOUR)

    results = await asyncio.gather(*(count_request() for _ in range(20)), return_exceptions=True)

    assert sum(isinstance(result, RateLimitedError) for result in results) == 15


def test_forwarded_header_from_an_untrusted_peer_is_ignored(app, start_server):
    base_url = start_server(app, forwarded_allow_ips="192.0.2.1")

    assert get_limited_flags(base_url, ["203.0.113.1", "203.0.113.2"]) == [False, True]


@pytest.mark.parametrize(
    ("forwarded_for_values", "is_same_client"),
    [
        (["203.0.113.1", "203.0.113.2"], False),
        (["198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1"], True),
        (["2001:db8:0:1::1", "2001:db8:0:1::2"], True),
        (["2001:db8:0:1::1", "2001:db8:0:2::1"], False),
        (["::ffff:203.0.113.1", "203.0.113.1"], True),
        (["invalid-1", "invalid-2"], True),
    ],
    ids=["two-clients", "forged-prefix", "one-ipv6-network", "two-ipv6-networks", "mapped", "text"],
)
def test_limit_uses_the_address_that_the_trusted_proxy_appended(
    app, start_server, forwarded_for_values, is_same_client
):
    base_url = start_server(app, forwarded_allow_ips="127.0.0.1")

    assert get_limited_flags(base_url, forwarded_for_values) == [False, is_same_client]


def test_worker_limit_is_per_key():
    limiter = WorkerRateLimiter(HOUR)
    limiter.count_request("first", limit=1, weight=1)
    limiter.count_request("second", limit=1, weight=1)

    with pytest.raises(RateLimitedError):
        limiter.count_request("first", limit=1, weight=1)


def test_worker_limit_resets_after_its_window(monkeypatch):
    limiter = WorkerRateLimiter(HOUR)
    for seconds in (0, HOUR.total_seconds()):
        monkeypatch.setattr("time.monotonic", lambda seconds=seconds: seconds)
        limiter.count_request("key", limit=1, weight=1)

    with pytest.raises(RateLimitedError, match="3600 seconds"):
        limiter.count_request("key", limit=1, weight=1)
