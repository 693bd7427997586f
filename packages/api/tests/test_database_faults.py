from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import select, text

from hoistwise.modules.auth.models import User
from tests.support.servers import wait_until

CLIENT_COUNT = 8
OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


def terminate_connections(engine, condition="true"):
    """Terminate matching connections to this test's database, and return their count."""
    statement = text(f"SELECT pg_terminate_backend(pid) FROM {OTHER_CONNECTIONS} AND {condition}")
    with engine.connect() as connection:
        return len(connection.execute(statement).all())


def test_request_succeeds_after_idle_connections_are_dropped(client, account, engine):
    client.get("/me", headers=account.headers)

    terminate_connections(engine)

    assert client.get("/me", headers=account.headers).status_code == 200


def test_write_is_503_when_its_connection_is_dropped(client, account, engine, database):
    database.execute(select(User).with_for_update())
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(
            client.patch, "/me", json={"freeDiagnosisUsed": True}, headers=account.headers
        )

        wait_until(lambda: terminate_connections(engine, "wait_event_type = 'Lock'"))

    assert response.result().json()["code"] == "service_unavailable"


def test_server_recovers_when_connections_are_dropped_under_load(client, account, engine):
    status_codes = []
    is_finished = Event()

    def get_status_code(_index=None):
        return client.get("/me", headers=account.headers).status_code

    def send_requests():
        while not is_finished.is_set():
            status_codes.append(get_status_code())

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(send_requests) for _ in range(CLIENT_COUNT)]
        try:
            for _ in range(5):
                status_codes_before = len(status_codes)
                wait_until(lambda count=status_codes_before: len(status_codes) > count + 20)
                terminate_connections(engine)
        finally:
            is_finished.set()
        for future in futures:
            future.result()
        status_codes_after_recovery = set(executor.map(get_status_code, range(30)))

    assert set(status_codes) <= {200, 503}
    assert status_codes_after_recovery == {200}
