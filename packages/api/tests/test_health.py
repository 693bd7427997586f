from fastapi.testclient import TestClient


def test_health_is_ok_when_the_database_is_reachable(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_is_503_when_the_database_is_unreachable(app, settings, closed_port):
    settings.database_url = f"postgresql://127.0.0.1:{closed_port}/hoistwise"

    with TestClient(app) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
