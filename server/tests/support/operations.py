"""Makes a valid call to any route, from the OpenAPI file and the `access_rules.py` files."""

from importlib import import_module
from pathlib import Path

import httpx

from tamiu.app import build_openapi_document
from tamiu.properties.models import StaffRole
from tests.support.access import AccessRule, Call, World
from tests.support.factory import Factory

TESTS_DIRECTORY = Path(__file__).parent.parent

# The method and the path template, by operation id.
OPERATIONS: dict[str, tuple[str, str]] = {
    operation["operationId"]: (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
}
RULES: dict[str, AccessRule] = {
    operation_id: rule
    for path in TESTS_DIRECTORY.glob("**/access_rules.py")
    for operation_id, rule in import_module(
        ".".join(path.relative_to(TESTS_DIRECTORY.parent).with_suffix("").parts)
    ).RULES.items()
}


async def create_world(factory: Factory) -> World:
    villa, guest = await factory.create_property(), await factory.create_user()
    other_property = await factory.create_property("Pantai Biru Hotel")
    other_guest = await factory.create_user("Daniel Okafor")
    await factory.create_stay(other_property, other_guest)
    return World(
        factory=factory,
        villa=villa,
        stay=await factory.create_stay(villa, guest),
        guest=guest,
        staff=await factory.create_staff(villa),
        manager=await factory.create_staff(villa, "Ayu Pratiwi", StaffRole.MANAGER),
        agent=await factory.create_user("Nyoman Arta", is_agent=True),
        other_guest=other_guest,
        other_manager=await factory.create_staff(other_property, "Made", StaffRole.MANAGER),
    )


async def arrange_call(world: World, operation_id: str) -> Call:
    call = RULES[operation_id].call
    return call if isinstance(call, Call) else await call(world)


def get_client(world: World, role: str) -> httpx.AsyncClient:
    return world.factory.create_client("") if role == "anonymous" else getattr(world, role).client


def get_path_values(world: World, call: Call) -> dict[str, object]:
    return {"propertyId": world.villa.id, "stayId": world.stay.id, **call.path}


async def send_call(world: World, role: str, operation_id: str, call: Call) -> httpx.Response:
    method, path = OPERATIONS[operation_id]
    client = get_client(world, role)
    return await client.request(
        method,
        client.base_url.join(path.format(**get_path_values(world, call))),
        json=call.json,
        params=call.params,
        files=call.files,
        data=call.data,
    )
