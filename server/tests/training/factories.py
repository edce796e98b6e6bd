MP4_CONTENT = b"\x00\x00\x00\x18ftypmp42" + bytes(range(256))


def build_module(**fields):
    return {
        "title": {"en": "Pool safety", "id": "Keselamatan kolam"},
        "kind": "guide",
        "criterion": "safety",
        "body": {"en": "Mark the depth.", "id": "Tandai kedalamannya."},
        "durationMinutes": 2,
        "published": True,
        **fields,
    }


async def create_module(agent, **fields):
    return (await agent.client.post("/training-modules", json=build_module(**fields))).json()


async def upload_video(agent, content=MP4_CONTENT):
    return await agent.client.post("/training-videos", files={"file": ("lesson.mp4", content)})


async def create_video_module(agent):
    return await create_module(
        agent, kind="video", videoId=(await upload_video(agent)).json()["id"]
    )
