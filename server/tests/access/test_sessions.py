from datetime import timedelta

import pytest
from jose import jwt
from socketio.exceptions import ConnectionError as SocketConnectionError

from tamiu.access.jobs import delete_expired_sessions


async def test_token_signed_with_another_key_is_refused(guest, create_client):
    forged_token = jwt.encode(jwt.get_unverified_claims(guest.token), "another-key", "HS256")

    assert (await create_client(forged_token).get("/me")).status_code == 401


async def test_session_and_access_take_one_statement(staff, record_statements):
    with record_statements() as statements:
        await staff.client.get("/notifications/unread-count")

    assert len(statements) == 2


async def test_socket_without_a_valid_token_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError):
        await connect_socket("not-a-token")


async def test_sign_out_disconnects_the_socket(guest, connect_socket):
    socket = await connect_socket(guest.token)

    await guest.client.post("/auth/sign-out")

    await socket.wait_for_disconnect()
    assert not socket.client.connected


async def test_session_expiry_disconnects_the_socket(guest, connect_socket, clock, run_job):
    socket = await connect_socket(guest.token)
    clock.shift(timedelta(days=31))

    await run_job(delete_expired_sessions)

    await socket.wait_for_disconnect()
    assert not socket.client.connected


@pytest.mark.parametrize("payload", [None, 5, "text", [], {"id": "x"}, {"id": None}])
async def test_malformed_socket_event_gets_a_422_ack(guest, connect_socket, payload):
    socket = await connect_socket(guest.token)

    assert (await socket.call("notification:ack", payload))["status"] == 422
