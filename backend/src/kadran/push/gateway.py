"""The interface to a remote push vendor. The production entry point passes no implementation."""

from collections.abc import Mapping
from typing import Literal, Protocol
from uuid import UUID

from kadran.auth.schemas import OpaqueToken
from kadran.schemas import Schema


class PushDevice(Schema):
    platform: Literal["ios", "android"]
    push_token: OpaqueToken


class PushGateway(Protocol):
    async def register_device(self, user_id: UUID, session_id: UUID, device: PushDevice) -> None:
        """Deliver the user's messages to `device` for as long as the session exists."""

    async def send_message(self, user_id: UUID, payload: Mapping[str, str]) -> None:
        """Send a silent message to the user's devices. `payload` holds no record data."""
