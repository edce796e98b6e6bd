from tests.chat.factories import build_message, send_message
from tests.support.access import SIGNED_IN, STAFF, AccessRule, Call
from tests.support.factory import upload_photo

PARTICIPANTS = ("guest", *STAFF)


async def build_thread_call(world):
    return Call(path={"threadId": world.stay.id}, json={"lastSequence": 0})


async def build_claim_call(world):
    return Call(path={"threadId": world.guest.id}, json={})


async def build_send_call(world):
    return Call(json=build_message(world.stay.id))


async def build_photo_call(world):
    message = await send_message(
        world.guest, world.stay.id, photoId=await upload_photo(world.guest)
    )
    return Call(path={"messageId": message["id"]})


async def build_saved_reply_call(world):
    scope = {"propertyId": str(world.villa.id)}
    body = {**scope, "text": {"en": "On our way."}}
    saved_reply = (await world.staff.client.post("/saved-replies", json=body)).json()
    return Call(path={"savedReplyId": saved_reply["id"]}, params=scope, json=body)


RULES = {
    "listOwnThreads": AccessRule(SIGNED_IN),
    "countChatErasures": AccessRule(SIGNED_IN),
    "listPropertyThreads": AccessRule(STAFF),
    "listSupportThreads": AccessRule(("agent",)),
    "countSupportThreads": AccessRule(("agent",)),
    "getChatThread": AccessRule(PARTICIPANTS, build_thread_call),
    "claimChatThread": AccessRule(("agent",), build_claim_call),
    "resolveChatThread": AccessRule(STAFF, build_thread_call),
    "listMessages": AccessRule(PARTICIPANTS, build_thread_call),
    "sendMessage": AccessRule(PARTICIPANTS, build_send_call),
    "getMessagePhoto": AccessRule(PARTICIPANTS, build_photo_call),
    "listSavedReplies": AccessRule(STAFF, build_saved_reply_call),
    "createSavedReply": AccessRule(STAFF, build_saved_reply_call),
    "deleteSavedReply": AccessRule(STAFF, build_saved_reply_call),
}
