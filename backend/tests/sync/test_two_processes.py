"""Two server processes on one database."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import replace

import pytest
from websockets.sync.client import connect

from dev.api_client import build_project, sign_in
from dev.processes import run_server

WRITER_COUNT = 8
PUSH_COUNT = 20


@pytest.fixture(scope="module")
def server_pair(database_url):
    with run_server(database_url) as first, run_server(database_url) as second:
        yield first, second


@pytest.fixture
def account_pair(server_pair):
    """One user, once through each process."""
    account = sign_in(server_pair[0].client)
    return account, replace(account, client=server_pair[1].client)


@contextmanager
def open_socket(account):
    with connect(f"ws://{account.client.base_url.netloc.decode()}/sync/changes", proxy=None) as websocket:
        websocket.send(json.dumps({"token": account.token}))
        websocket.recv(timeout=20)
        yield websocket


def wait_for_cursor(websocket, cursor):
    """Raises TimeoutError well before the heartbeat would deliver `cursor`."""
    while (message := json.loads(websocket.recv(timeout=20))) != {"cursor": cursor}:
        pass
    return message


def test_concurrent_pushes_never_make_a_pull_skip_a_record(account_pair):
    def push_batches(writer_index):
        # Batch sizes differ, so that transactions would commit out of order without the row lock.
        ids = []
        for push_index in range(PUSH_COUNT):
            batch_ids = [f"{writer_index}-{push_index}-{index}" for index in range(1 + writer_index**2)]
            account_pair[writer_index % 2].push_records(*map(build_project, batch_ids))
            ids += batch_ids
        return ids

    pulled_ids, cursor, is_finished = [], "", False
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(push_batches, index) for index in range(WRITER_COUNT)]
        while not is_finished:
            are_writers_done = all(future.done() for future in futures)
            page = account_pair[len(pulled_ids) % 2].pull_page(since=cursor)
            pulled_ids += [record["id"] for record in page["records"]]
            cursor, is_finished = page["cursor"], are_writers_done and not page["hasMore"]

    assert sorted(pulled_ids) == sorted(record_id for future in futures for record_id in future.result())


def test_concurrent_writes_of_one_record_keep_the_winner(account_pair):
    records = [build_project(deviceId=f"device-{index:02}") for index in range(30, 0, -1)]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        list(executor.map(lambda index: account_pair[index % 2].push_records(records[index]), range(30)))

    assert account_pair[0].pull_records() == records[:1]


def test_change_signal_crosses_processes(account_pair):
    with open_socket(account_pair[1]) as websocket:
        account_pair[0].push_records(build_project())

        assert wait_for_cursor(websocket, account_pair[0].pull_page()["cursor"])


def test_change_signal_survives_lost_database_connections(account_pair, database):
    with open_socket(account_pair[1]) as websocket:
        database.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
        account_pair[0].push_records(build_project())

        assert wait_for_cursor(websocket, account_pair[0].pull_page()["cursor"])
