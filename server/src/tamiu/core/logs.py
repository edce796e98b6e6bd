"""JSON logs with a request id. They hold route templates, never paths, bodies or addresses."""

import json
import logging
import secrets
import time
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("tamiu.request")
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (exception := record.exc_info[1]):
            # The text of an exception can quote user input, so only its type and stack are kept.
            entry["exception"] = type(exception).__qualname__
            entry["stack"] = traceback.format_tb(exception.__traceback__)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    # APScheduler warns of every tick that it skips because the previous one is still at work.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    logging.getLogger("tamiu").setLevel(logging.INFO)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("x-request-id", request_id)
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status": message["status"],
                    "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
                }
                request_logger.info("Request handled", extra={"fields": fields})
            await send(message)

        return await self.app(scope, receive, send_and_log)
