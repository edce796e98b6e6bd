def build_event_input(**fields):
    return {
        "title": {"en": "Kite festival", "id": "Festival layang-layang"},
        "description": {"en": "Village teams fly giant kites.", "id": ""},
        "recurrence": "none",
        "startAt": "2031-07-19T09:00:00+08:00",
        "endAt": "2031-07-19T17:00:00+08:00",
        "locationName": {"en": "Padang Galak", "id": ""},
        "location": {"lat": -8.66, "lng": 115.263},
        "dress": {"en": "Bring a hat.", "id": ""},
        "behaviour": {"en": "Keep off the field.", "id": ""},
        "photography": {"en": "No drones.", "id": ""},
        "artwork": "scene-jukung-beach",
        "photoId": None,
        "isHidden": False,
        **fields,
    }


async def create_event(agent, **fields):
    response = await agent.client.post("/events", json=build_event_input(**fields))
    assert response.status_code == 201, response.text
    return response.json()


async def update_event(agent, event, **fields):
    return await agent.client.put(f"/events/{event['id']}", json=build_event_input(**fields))


async def list_events(actor, from_date="2031-07-01", to_date="2031-07-31"):
    response = await actor.client.get("/events", params={"from": from_date, "to": to_date})
    return response.json()["items"]
