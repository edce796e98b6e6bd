from typing import Any

from tamiu.adapters.realtime import MAX_SOCKET_MESSAGE_BYTES
from tamiu.core.settings import Settings

KEEP_ALIVE_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 20


def get_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "host": settings.host,
        "port": settings.port,
        # Together these cut the memory per socket to a third.
        "ws": "websockets-sansio",
        "ws_per_message_deflate": False,
        "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
        # Socket.IO has its own heartbeat.
        "ws_ping_interval": None,
        # Uvicorn's log would hold paths, and so payment and invitation tokens.
        "access_log": False,
        "log_config": None,
        "server_header": False,
        # Longer than the idle timeout of clients and proxies, so that they close first.
        "timeout_keep_alive": KEEP_ALIVE_SECONDS,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_SECONDS,
    }
