"""The WebSocket that tells a clinic's devices when to pull. It carries no records."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool

from vertecor.auth.tokens import authenticate_token
from vertecor.errors import ApiError
from vertecor.logs import log_exception
from vertecor.resources import Resources
from vertecor.sync.store import get_clinic_topic

PULL_MESSAGE = "pull"
TOKEN_TIMEOUT_SECONDS = 10
# Closes the socket of a revoked token in a clinic that has no changes.
TOKEN_RECHECK_INTERVAL_SECONDS = 60
# Merges the signals of a burst of pushes.
MIN_SIGNAL_INTERVAL_SECONDS = 0.2


async def serve_signals(websocket: WebSocket, resources: Resources) -> None:
    """The client's only message is its token. Any later message ends the connection."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
            if message["type"] == "websocket.receive":
                await _signal_until_closed(websocket, resources, message.get("text") or "")
        except (ApiError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except SQLAlchemyError as error:
            log_exception("database_unavailable", error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _signal_until_closed(websocket: WebSocket, resources: Resources, token: str) -> None:
    tasks: tuple[asyncio.Task[object], ...] = (
        asyncio.create_task(_send_signals(websocket, resources, token)),
        asyncio.create_task(websocket.receive()),
    )
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    for task in finished_tasks:
        task.result()


async def _send_signals(websocket: WebSocket, resources: Resources, token: str) -> None:
    member = await run_in_threadpool(authenticate_token, resources, token)
    with resources.notifications.subscribe(get_clinic_topic(member.clinic_id)) as notification:
        # The first signal covers the changes made while the device was disconnected.
        notification.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(notification.wait(), TOKEN_RECHECK_INTERVAL_SECONDS)
            has_changes = notification.is_set()
            notification.clear()
            # The member may have signed out or been removed since the last check.
            await run_in_threadpool(authenticate_token, resources, token)
            if has_changes:
                await websocket.send_text(PULL_MESSAGE)
                await asyncio.sleep(MIN_SIGNAL_INTERVAL_SECONDS)
