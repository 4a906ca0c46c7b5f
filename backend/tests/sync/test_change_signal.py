from contextlib import contextmanager
from uuid import UUID

import pytest
from fastapi import WebSocketDisconnect

from dev.api_client import build_project, sign_in


@contextmanager
def open_socket(account):
    with account.client.websocket_connect("/sync/changes") as websocket:
        websocket.send_json({"token": account.token})
        assert websocket.receive_json() == {"cursor": account.pull_page()["cursor"]}
        yield websocket


def wait_for_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as raised:
        while True:
            websocket.receive_json()
    return raised.value.code


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/changes") as websocket:
        websocket.send_json({"token": "a.b.c"})

        assert wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_malformed_first_frame_closes_the_socket(client, frame):
    with client.websocket_connect("/sync/changes") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert wait_for_close_code(websocket) == 1008


def test_missing_first_frame_closes_the_socket(client, monkeypatch):
    monkeypatch.setattr("kadran.sync.websocket.AUTHENTICATION_TIMEOUT_SEC", 0.05)

    with client.websocket_connect("/sync/changes") as websocket:
        assert wait_for_close_code(websocket) == 1008


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_ended_session_closes_the_socket(client, account, method, path):
    with open_socket(account) as websocket:
        client.request(method, path, headers=account.headers)

        assert wait_for_close_code(websocket) == 4401


def test_idle_socket_gets_a_heartbeat(account, monkeypatch):
    monkeypatch.setattr("kadran.sync.websocket.HEARTBEAT_INTERVAL_SEC", 0.05)

    with open_socket(account) as websocket:
        assert websocket.receive_json() == {"cursor": account.pull_page()["cursor"]}


def test_change_sets_only_its_users_event(client, account):
    other_account = sign_in(client)

    with (
        open_socket(account) as websocket,
        client.app.state.change_listener.subscribe_to_user(UUID(other_account.user_id)) as other_event,
    ):
        account.push_records(build_project())
        websocket.receive_json()

        assert not other_event.is_set()


def test_push_gateway_signals_a_change_once(client, account):
    account.push_records(build_project())
    account.push_records(build_project())

    assert list(client.app.state.services.push_gateway.messages) == [
        (UUID(account.user_id), {"type": "sync"})
    ]


def test_device_is_registered_with_the_push_gateway(client, account):
    client.put("/push/device", json={"platform": "ios", "pushToken": "abc"}, headers=account.headers)

    devices = client.app.state.services.push_gateway.devices_by_user_id[UUID(account.user_id)]
    assert [(device.platform, device.push_token) for device in devices.values()] == [("ios", "abc")]
