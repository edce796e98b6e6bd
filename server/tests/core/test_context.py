from contextlib import suppress

from tamiu.adapters.push import PushMessage

PAYLOAD = PushMessage(title="Title", body="Body", data={})


async def test_event_waits_for_the_commit(runtime, emitted_events):
    async with runtime.begin() as context:
        context.emit("example", PAYLOAD, "room")
        assert emitted_events == []

    assert [event.name for event in emitted_events] == ["example"]


async def test_rollback_discards_the_event(runtime, emitted_events):
    with suppress(RuntimeError):
        async with runtime.begin() as context:
            context.emit("example", PAYLOAD, "room")
            raise RuntimeError

    assert emitted_events == []


async def test_failed_action_does_not_stop_the_next(runtime, emitted_events):
    async def raise_error():
        raise RuntimeError

    async with runtime.begin() as context:
        context.run_after_commit(raise_error)
        context.emit("example", PAYLOAD, "room")

    assert len(emitted_events) == 1
