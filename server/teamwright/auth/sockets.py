"""Authenticates socket connections and their events."""

import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar

import socketio
import structlog
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError
from sqlalchemy import delete, select

from teamwright.context import AppContext, Transaction, open_transaction
from teamwright.errors import ApiError, InternalError, InvalidInputError, NotFoundError
from teamwright.members.models import Member, Session
from teamwright.members.sessions import InvalidSessionError, authenticate_token
from teamwright.realtime.events import get_member_room
from teamwright.realtime.models import SocketConnection
from teamwright.schemas import Schema
from teamwright.validation import convert_validation_errors

logger = structlog.get_logger()

PayloadT = TypeVar("PayloadT", bound=Schema)
Acknowledgement = dict[str, Any]


@dataclass(frozen=True)
class Sender:
    socket_id: str
    member: Member


def describe_failure(error: Exception) -> dict[str, Any]:
    """Return the error body that the REST API would send, with its HTTP status."""
    if not isinstance(error, ApiError):
        logger.exception("socket_handler_failed")
        error = InternalError()
    return {"status": error.status_code, **error.body.model_dump(exclude_none=True)}


def parse_payload(schema: type[PayloadT], arguments: tuple[Any, ...]) -> PayloadT:
    """Accept one JSON argument. Socket.IO also delivers several arguments, and bytes."""
    try:
        [payload] = arguments
        return schema.model_validate_json(json.dumps(payload))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
    except (TypeError, ValueError, RecursionError) as error:
        raise InvalidInputError({"body": "That request couldn't be read."}) from error


def add_event_handler(
    context: AppContext,
    event: str,
    schema: type[PayloadT],
    handler: Callable[[Transaction, Sender, PayloadT], Awaitable[Schema]],
) -> None:
    """Run `handler` in its own transaction, and acknowledge every outcome after the commit."""
    server = context.socket_server

    async def handle_event(socket_id: str, *arguments: Any) -> Acknowledgement:
        try:
            token = (await server.get_session(socket_id))["token"]
            async with open_transaction(context) as db:
                identity = await authenticate_token(db, token)
                payload = parse_payload(schema, arguments)
                result = await handler(db, Sender(socket_id, identity.member), payload)
        except Exception as error:
            return {"ok": False, "error": describe_failure(error)}
        return {"ok": True, "data": result.model_dump(mode="json")}

    server.on(event, handle_event)


async def register_socket(db: Transaction, socket_id: str, token: str) -> None:
    session_id, member = await authenticate_token(db, token)
    # Revoking the session now waits for this transaction, and so finds the socket.
    locked_session = select(Session.id).where(Session.id == session_id).with_for_update(read=True)
    if await db.scalar(locked_session) is None:
        raise InvalidSessionError
    db.add(SocketConnection(socket_id=socket_id, session_id=session_id, member_id=member.id))
    await db.context.socket_server.save_session(socket_id, {"token": token})
    await db.context.socket_server.enter_room(socket_id, get_member_room(member.id))


def get_handshake_token(environ: dict[str, Any], auth: Any) -> str:
    """Read `auth.token`, or else the bearer header, which a browser's WebSocket cannot send."""
    if isinstance(auth, dict) and "token" in auth:
        return str(auth["token"])
    return get_authorization_scheme_param(environ.get("HTTP_AUTHORIZATION"))[1]


async def open_connection(context: AppContext, socket_id: str, token: str) -> None:
    try:
        async with open_transaction(context) as db:
            await register_socket(db, socket_id, token)
    except Exception as error:
        failure = describe_failure(error)
        raise socketio.exceptions.ConnectionRefusedError(failure["message"], failure) from error


async def close_connection(context: AppContext, socket_id: str) -> None:
    try:
        async with open_transaction(context) as db:
            await db.execute(delete(SocketConnection).filter_by(socket_id=socket_id))
    except Exception:
        # An exception would leave the socket in its rooms. The row ends with its session.
        logger.exception("socket_cleanup_failed")


async def refuse_unknown_event(*_: Any) -> Acknowledgement:
    return {"ok": False, "error": describe_failure(NotFoundError("That action isn't available."))}


def add_connection_handlers(context: AppContext) -> None:
    server = context.socket_server

    def is_client_event(socket_id: str) -> bool:
        """Socket.IO also calls these handlers for a client's event of the same name.

        During a real handshake or disconnection, the socket does not count as connected.
        """
        return bool(server.manager.is_connected(socket_id, "/"))

    async def handle_connect(socket_id: str, *arguments: Any) -> Acknowledgement | None:
        if is_client_event(socket_id):
            return await refuse_unknown_event()
        await open_connection(context, socket_id, get_handshake_token(*arguments))
        return None

    async def handle_disconnect(socket_id: str, *_: Any) -> Acknowledgement | None:
        if is_client_event(socket_id):
            return await refuse_unknown_event()
        await close_connection(context, socket_id)
        return None

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    server.on("*", refuse_unknown_event)
