from fastapi.testclient import TestClient

from dev.app import create_dev_app


def test_ready_with_database(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


def test_not_ready_without_database(database_url):
    response = TestClient(create_dev_app(f"{database_url}_missing")).get("/health/ready")

    assert response.status_code == 503
    assert response.json()["code"] == "database_unavailable"


def test_live_without_database(database_url):
    response = TestClient(create_dev_app(f"{database_url}_missing")).get("/health/live")

    assert response.status_code == 200
