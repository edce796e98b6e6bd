import json
import logging
from uuid import uuid4

from tamiu.core.logs import JsonFormatter


async def test_request_log_holds_the_route_template_and_not_the_path(guest, caplog):
    caplog.set_level(logging.INFO, "tamiu.request")

    await guest.client.get(f"/photos/{uuid4()}")

    assert json.loads(JsonFormatter().format(caplog.records[0]))["route"].endswith("{photoId}")


async def test_reply_carries_a_request_id(anonymous):
    assert len((await anonymous.get("/me")).headers["x-request-id"]) == 16


def test_logged_exception_omits_its_text(caplog):
    logging.getLogger("tamiu").error("Failed", exc_info=ValueError("emma@example.com"))

    assert "emma@example.com" not in JsonFormatter().format(caplog.records[0])
