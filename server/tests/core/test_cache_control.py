async def test_personal_reply_is_not_stored_by_http_caches(guest):
    assert (await guest.client.get("/me")).headers["cache-control"] == "no-store"


async def test_route_keeps_its_own_cache_control(guest):
    assert (await guest.client.get("/places")).headers["cache-control"] == "private, no-cache"


async def test_page_is_not_stored_by_http_caches(anonymous):
    response = await anonymous.get("http://localhost/join/K7M4XQ")

    assert response.headers["cache-control"] == "no-store"
