"""The change signal. The client sends `{token}` once; the server sends `{cursor}` after each change."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.schemas import OpaqueToken
from kadran.auth.sessions import AuthenticatedUser, InvalidSessionError, authenticate_token
from kadran.schemas import Schema
from kadran.sync.cursor import format_cursor
from kadran.sync.notifications import ChangeListener

AUTHENTICATION_TIMEOUT_SEC = 10
HEARTBEAT_INTERVAL_SEC = 45
INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(Schema):
    token: OpaqueToken


@router.websocket("/sync/changes")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SEC):
                text = await receive_text(websocket)
            await send_cursors(websocket, AuthenticationMessage.model_validate_json(text).token)
        except InvalidSessionError:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except (exc.OperationalError, exc.TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next text frame; empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def load_user(websocket: WebSocket, token: str) -> AuthenticatedUser:
    """Use a short database session: an idle socket must not hold a pooled connection."""
    async with AsyncSession(websocket.app.state.engine) as session:
        return await authenticate_token(session, websocket.app.state.settings, token)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await receive_text(websocket)


async def send_cursors(websocket: WebSocket, token: str) -> None:
    """Send the cursor at once, on each change and as a heartbeat, checking the session every time."""
    listener: ChangeListener = websocket.app.state.change_listener
    with listener.subscribe_to_user((await load_user(websocket, token)).id) as change_event:
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _task: change_event.set())
        try:
            while not disconnect_task.done():
                change_event.clear()
                user = await load_user(websocket, token)
                await websocket.send_json({"cursor": format_cursor(user, user.revision)})
                with suppress(TimeoutError):
                    await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SEC)
        finally:
            disconnect_task.cancel()
