from tamiu.core.i18n import LocalizedText
from tamiu.notifications.service import NotificationContent, notify_users


async def notify_user(runtime, actor, title="Order accepted", send=notify_users):
    content = NotificationContent(
        kind="example",
        title=LocalizedText(en=title, id="Pesanan diterima"),
        body=LocalizedText(en="Room <b>12</b>", id="Kamar 12"),
        data={"requestId": "42"},
    )
    async with runtime.begin() as context:
        await send(context, [actor.id], content)


async def register_device(actor, token="phone-1"):
    await actor.client.put("/me/device-token", json={"token": token, "platform": "ios"})
