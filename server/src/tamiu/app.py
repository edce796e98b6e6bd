from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from tamiu import registry
from tamiu.access.sockets import SocketGateway
from tamiu.context import Runtime
from tamiu.core.cache_control import NoStoreMiddleware
from tamiu.core.error_handlers import BodyTooLargeMiddleware, add_error_handlers
from tamiu.core.errors import ErrorReply
from tamiu.core.logs import RequestLogMiddleware
from tamiu.core.routing import API_PREFIX, MAX_JSON_BODY_BYTES
from tamiu.scheduler import run_scheduler


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    async with run_scheduler(runtime, registry.JOBS):
        yield
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    api = FastAPI(
        title="Tamiu",
        version="1",
        openapi_url=None,
        lifespan=run_background_work,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorReply, "description": "A refusal or a failure"}},
    )
    add_error_handlers(api)
    for router in registry.API_ROUTERS:
        api.include_router(router, prefix=API_PREFIX)
    for router in registry.ROOT_ROUTERS:
        api.include_router(router)
    api.mount("/static", StaticFiles(packages=[("tamiu.core", "static")]))
    return api


def build_openapi_document() -> dict[str, Any]:
    """Describe the HTTP routes, and add the socket payloads so that their types are generated."""
    payload_types = [
        *registry.SERVER_SOCKET_PAYLOADS,
        *(event.payload_type for event in registry.CLIENT_SOCKET_EVENTS),
    ]
    _, socket_schemas = models_json_schema(
        [(payload_type, "validation") for payload_type in payload_types],
        ref_template="#/components/schemas/{model}",
    )
    document = create_api().openapi()
    components = document["components"]
    components["schemas"] = socket_schemas["$defs"] | components["schemas"]
    return document


def create_app(runtime: Runtime, extra_routers: Sequence[APIRouter] = ()) -> ASGIApp:
    """Return the whole server: HTTP, sockets and jobs."""
    api = create_api()
    api.state.runtime = runtime
    for router in extra_routers:
        api.include_router(router)
    SocketGateway(runtime).add_handlers(registry.CLIENT_SOCKET_EVENTS)

    app: ASGIApp = RequestLogMiddleware(NoStoreMiddleware(BodyTooLargeMiddleware(api)))
    if origin_pattern := runtime.settings.browser_origin_pattern:
        app = CORSMiddleware(
            app,
            allow_origin_regex=origin_pattern,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Date", "ETag"],
        )
    return runtime.adapters.realtime.wrap_app(app)
