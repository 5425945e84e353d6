from typing import Any

import socketio
from sqlalchemy import delete

from teamwright.context import AppContext, open_transaction
from teamwright.members.sessions import InvalidSessionError, authenticate_token
from teamwright.realtime.events import get_member_room
from teamwright.realtime.models import SocketConnection


def add_connection_handlers(context: AppContext) -> None:
    server = context.socket_server

    async def handle_connect(socket_id: str, _environ: Any, auth: Any = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with open_transaction(context) as db:
                session_id, member = await authenticate_token(db, token)
                db.add(
                    SocketConnection(
                        socket_id=socket_id, session_id=session_id, member_id=member.id
                    )
                )
        except InvalidSessionError as error:
            raise socketio.exceptions.ConnectionRefusedError(
                error.body.message, {"code": error.body.code}
            ) from error
        await server.save_session(socket_id, {"token": token})
        await server.enter_room(socket_id, get_member_room(member.id))

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        async with open_transaction(context) as db:
            await db.execute(
                delete(SocketConnection).where(SocketConnection.socket_id == socket_id)
            )

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
