"""The parameter types with which a route states who may call it."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tamiu.access.caller import Caller, load_caller
from tamiu.access.tokens import decode_token
from tamiu.context import RequestContext
from tamiu.core.errors import UnauthorizedError
from tamiu.core.i18n import Locale, parse_accept_language

PropertyId = Annotated[UUID, Path(alias="propertyId")]


async def authenticate_request(
    request: Request,
    context: RequestContext,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    claims = decode_token(context.settings, credentials.credentials)
    return await load_caller(context, claims, will_write=request.method != "GET")


SignedIn = Annotated[Caller, Depends(authenticate_request)]


async def authorize_staff(caller: SignedIn, property_id: PropertyId) -> Caller:
    caller.require_staff(property_id)
    return caller


async def authorize_manager(caller: SignedIn, property_id: PropertyId) -> Caller:
    caller.require_manager(property_id)
    return caller


async def authorize_manager_or_agent(caller: SignedIn, property_id: PropertyId) -> Caller:
    caller.require_manager_or_agent(property_id)
    return caller


async def authorize_agent(caller: SignedIn) -> Caller:
    caller.require_agent()
    return caller


async def get_request_locale(request: Request) -> Locale:
    return parse_accept_language(request.headers.get("accept-language"))


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# The first three apply to the property in the path.
PropertyStaff = Annotated[Caller, Depends(authorize_staff)]
PropertyManager = Annotated[Caller, Depends(authorize_manager)]
PropertyManagerOrAgent = Annotated[Caller, Depends(authorize_manager_or_agent)]
Agent = Annotated[Caller, Depends(authorize_agent)]

RequestLocale = Annotated[Locale, Depends(get_request_locale)]
ClientAddress = Annotated[str, Depends(get_client_address)]
