def build_place_input(**fields):
    return {
        "name": "Warung Ibu Ranti",
        "category": "eatery",
        "area": "Ubud",
        "location": {"lat": -8.5069, "lng": 115.2625},
        "description": {"en": "Home cooking.", "id": "Masakan rumahan."},
        "hours": {"en": "10:00-21:00", "id": ""},
        "etiquette": {"en": "", "id": ""},
        "artwork": "scene-warung",
        "photoId": None,
        "isHidden": False,
        **fields,
    }


async def create_place(agent, **fields):
    response = await agent.client.post("/places", json=build_place_input(**fields))
    assert response.status_code == 201, response.text
    return response.json()


async def update_place(agent, place, **fields):
    return await agent.client.put(f"/places/{place['id']}", json=build_place_input(**fields))
