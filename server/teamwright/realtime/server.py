import socketio

from teamwright.config import Settings
from teamwright.realtime.redis_manager import RedisManager


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    manager = RedisManager(settings.redis_url) if settings.redis_url else None
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
