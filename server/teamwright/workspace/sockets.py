"""The workspace's socket events. docs/realtime.md describes their payloads."""

from teamwright.auth.sockets import Sender, add_event_handler
from teamwright.collaborations.access import load_workspace
from teamwright.context import AppContext, Transaction
from teamwright.realtime.events import CollaborationEvent, get_collaboration_room
from teamwright.schemas import Schema
from teamwright.workspace.messages import send_message
from teamwright.workspace.schemas import MessageSend, TaskReference, TaskUpsert
from teamwright.workspace.tasks import delete_task, upsert_task


async def handle_join(db: Transaction, sender: Sender, payload: CollaborationEvent) -> Schema:
    # Entering under the lock orders this with a removal: either the check fails, or the
    # removal commits later and takes the socket out of the room.
    await load_workspace(db, sender.member, payload.collaboration_id, lock=True)
    room = get_collaboration_room(payload.collaboration_id)
    await db.context.socket_server.enter_room(sender.socket_id, room)
    return payload


async def handle_message_send(db: Transaction, sender: Sender, payload: MessageSend) -> Schema:
    return await send_message(db, sender.member, payload)


async def handle_task_upsert(db: Transaction, sender: Sender, payload: TaskUpsert) -> Schema:
    return await upsert_task(db, sender.member, payload)


async def handle_task_delete(db: Transaction, sender: Sender, payload: TaskReference) -> Schema:
    return await delete_task(db, sender.member, payload)


def add_workspace_handlers(context: AppContext) -> None:
    add_event_handler(context, "workspace:join", CollaborationEvent, handle_join)
    add_event_handler(context, "message:send", MessageSend, handle_message_send)
    add_event_handler(context, "task:upsert", TaskUpsert, handle_task_upsert)
    add_event_handler(context, "task:delete", TaskReference, handle_task_delete)
