"""No request that can be generated from the OpenAPI file, valid or not, gives a 500."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies

from tamiu.app import build_openapi_document
from tamiu.registry import CLIENT_SOCKET_EVENTS
from tests.support.operations import (
    OPERATIONS,
    RULES,
    arrange_call,
    create_world,
    get_client,
    get_path_values,
)

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())

# Values that JSON allows and that parsers, PostgreSQL or date arithmetic tend to trip over.
EDGE_VALUES = [
    *(None, True, -1, 0, 2**63, 1e308, float("nan"), [], {}, [None]),
    *("", " ", "\x00", "\ud83d", "%_\\", "x" * 3000, "00000000-0000-0000-0000-000000000000"),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"),
]
JSON_VALUES = strategies.recursive(
    strategies.sampled_from(EDGE_VALUES),
    lambda children: strategies.dictionaries(
        strategies.sampled_from(["id", "threadId", "clientId", "body", "sequence"]), children
    ),
)


def draw_examples(strategy, count):
    examples = []

    @given(strategy)
    @settings(max_examples=count, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def replace_each_field(value):
    """Yield copies of a JSON value, each with one of its fields set to an edge value."""
    if isinstance(value, dict):
        for key, child in value.items():
            for replacement in (*EDGE_VALUES, *replace_each_field(child)):
                yield {**value, key: replacement}
    elif isinstance(value, list) and value:
        for replacement in replace_each_field(value[0]):
            yield [replacement, *value[1:]]


@pytest.mark.parametrize("operation_id", sorted(RULES))
async def test_generated_request_gives_no_server_error(factory, operation_id):
    method, path = OPERATIONS[operation_id]
    operation = SCHEMA[path][method]
    world = await create_world(factory)
    call = await arrange_call(world, operation_id)
    client = get_client(world, RULES[operation_id].allowed[0])
    # The ids in the path are real, so that the input gets past the access check.
    url = client.base_url.join(path.format(**get_path_values(world, call)))
    inputs = [(call.params, body) for body in replace_each_field(call.json)]
    for parameter in operation.query:
        texts = [value for value in EDGE_VALUES if value != "\ud83d"]
        inputs += [
            ({**(call.params or {}), parameter.name: str(text)}, call.json) for text in texts
        ]
    if (call.json is not None and len(operation.body)) or len(operation.query):
        cases = draw_examples(operation.as_strategy(), 8)
        inputs += [(case.query, case.body if len(operation.body) else None) for case in cases]

    for params, body in inputs or [(call.params, None)]:
        response = await client.request(
            method,
            url,
            params=params,
            content=json.dumps(body),
            headers={"Content-Type": "application/json"},
        )
        assert response.status_code < 500, (params, body)


@pytest.mark.parametrize("event_name", [event.name for event in CLIENT_SOCKET_EVENTS])
async def test_malformed_socket_event_gives_no_server_error(
    guest, stay, connect_socket, event_name
):
    socket = await connect_socket(guest.token)
    ids = dict.fromkeys(["id", "threadId", "clientId"], str(stay.id))
    valid_payload = {**ids, "body": "Hello", "sequence": 1, "photoId": None, "location": None}

    for payload in [*draw_examples(JSON_VALUES, 30), *replace_each_field(valid_payload)]:
        assert (await socket.call(event_name, payload)).get("status", 200) < 500, payload
