"""Reads the lists that tests of every domain assert on."""


async def list_items(actor, path, **params):
    return (await actor.client.get(path, params=params)).raise_for_status().json()["items"]


async def list_notifications(actor, kind):
    return [item for item in await list_items(actor, "/notifications") if item["kind"] == kind]


async def list_notification_kinds(actor):
    return [item["kind"] for item in await list_items(actor, "/notifications")]


async def list_notification_titles(actor):
    return [item["title"]["en"] for item in await list_items(actor, "/notifications")]
