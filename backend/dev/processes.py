"""Runs development server processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
from fastapi import FastAPI

from dev.app import create_dev_app
from dev.database import get_database_url

TIMEOUT_SEC = 60


@dataclass
class ServerProcess:
    process: subprocess.Popen[bytes]
    client: httpx.Client


def create_app_from_environment() -> FastAPI:
    return create_dev_app(get_database_url())


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return int(probe.getsockname()[1])


def wait_until_ready(server: ServerProcess) -> None:
    deadline = time.monotonic() + TIMEOUT_SEC
    while server.process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.ConnectError):
            server.client.get("/health/ready").raise_for_status()
            return
        time.sleep(0.1)
    raise RuntimeError(
        f"The server at {server.client.base_url} exited or took over {TIMEOUT_SEC} s to start."
    )


@contextmanager
def run_server(database_url: str) -> Iterator[ServerProcess]:
    port = find_free_port()
    arguments = f"--factory {__name__}:create_app_from_environment --port {port} --log-level warning"
    with (
        subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments.split()],
            cwd=Path(__file__).parent.parent,
            env={**os.environ, "DATABASE_URL": database_url},
            stdout=subprocess.DEVNULL,
        ) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SEC, trust_env=False) as client,
    ):
        try:
            server = ServerProcess(process, client)
            wait_until_ready(server)
            yield server
        finally:
            process.kill()
