"""Socket.IO clients over real WebSocket connections on loopback."""

import asyncio
from collections import defaultdict
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

import aiohttp
import socketio
import uvicorn

TIMEOUT_SECONDS = 20


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class SocketClient:
    """Records the payloads that it receives in `events`, by event name."""

    def __init__(self, http_session):
        self.socket = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self.events = defaultdict(list)
        self.socket.on("*", self.record_event)
        self.socket.on("connect_error", self.events["connect_error"].append)

    def record_event(self, event, payload):
        self.events[event].append(payload)

    async def connect(self, url, token):
        await self.socket.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def call(self, event, collaboration, **fields):
        """Emit `event` and return its acknowledgement."""
        payload = {"collaborationId": str(collaboration.id), **fields}
        return await self.socket.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def send_message(self, collaboration, body="Hello", client_id=None):
        client_id = client_id or uuid4().hex
        return await self.call("message:send", collaboration, clientId=client_id, body=body)

    async def wait_for_events(self, event, count=1):
        await wait_until(lambda: len(self.events[event]) >= count)
        return self.events[event]

    async def drain_events(self):
        """Wait for everything that this socket's worker has already sent to it."""
        await self.socket.call("unknown-event", timeout=TIMEOUT_SECONDS)

    def list_bodies(self):
        return [message["body"] for message in self.events["message:new"]]


@asynccontextmanager
async def open_socket_factory():
    """Yield `connect_socket(url, member, *collaborations)`, which also joins their rooms."""
    async with AsyncExitStack() as stack:
        http_session = await stack.enter_async_context(
            aiohttp.ClientSession(connector=aiohttp.TCPConnector(limit=0))
        )
        clients = []

        async def connect_socket(url, member, *collaborations):
            client = SocketClient(http_session)
            clients.append(client)
            await client.connect(url, member.token)
            for collaboration in collaborations:
                acknowledgement = await client.call("workspace:join", collaboration)
                assert acknowledgement["ok"], acknowledgement
            return client

        try:
            yield connect_socket
        finally:
            await asyncio.gather(*(client.socket.disconnect() for client in clients))


@asynccontextmanager
async def serve_app(app):
    """Serve `app` in this event loop, without its background jobs, and yield its address."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, lifespan="off", log_level="warning"))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task
