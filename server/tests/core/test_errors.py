import pytest

ACCOUNT = {"name": "Emma", "email": "emma@example.com", "password": "correct horse"}


async def test_validation_error_names_each_field(anonymous):
    response = await anonymous.post("/auth/sign-up", json={**ACCOUNT, "name": " ", "email": "x"})

    assert response.json()["fields"] == [
        {"field": "name", "message": "This is required."},
        {"field": "email", "message": "Enter an e-mail address such as name@example.com."},
    ]


async def test_validation_error_does_not_echo_the_password(anonymous):
    response = await anonymous.post("/auth/sign-up", json={**ACCOUNT, "password": "s3cret"})

    assert response.status_code == 422
    assert "s3cret" not in response.text


@pytest.mark.parametrize("language", ["id", "id-ID", "in", "in_ID"])
async def test_error_message_is_indonesian_on_request(anonymous, language):
    response = await anonymous.get("/me", headers={"Accept-Language": language})

    assert response.json()["message"] == "Silakan masuk kembali."


@pytest.mark.parametrize("name", [r"Em\u0000ma", r"Emma \ud83d"])
async def test_text_that_cannot_be_stored_gets_422(anonymous, name):
    body = f'{{"name": "{name}", "email": "emma@example.com", "password": "correct horse"}}'

    response = await anonymous.post(
        "/auth/sign-up", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


async def test_oversized_body_gets_413_in_the_error_shape(anonymous):
    response = await anonymous.post("/auth/sign-up", json={"name": "x" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_unknown_path_gets_404_in_the_error_shape(anonymous):
    assert (await anonymous.get("/nothing")).json()["code"] == "not_found"


async def test_malformed_cursor_gets_422(guest):
    assert (await guest.client.get("/notifications?cursor=abc")).status_code == 422
