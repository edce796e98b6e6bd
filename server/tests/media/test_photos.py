from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from tamiu.media.service import delete_abandoned_photos
from tamiu.properties.models import Property
from tests.support.factory import encode_image, upload_photo


async def post_photo(actor, content):
    return await actor.client.post("/photos", files={"file": ("photo.jpg", content, "image/jpeg")})


async def download_image(actor, url):
    return Image.open(BytesIO((await actor.client.get(f"http://localhost{url}")).content))


@pytest.fixture
async def rotated_photo(guest):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    return (await post_photo(guest, encode_image((400, 300), exif=exif))).json()


@pytest.mark.parametrize("url_key", ["url", "thumbnailUrl"])
async def test_photo_is_stored_upright(guest, rotated_photo, url_key):
    assert (await download_image(guest, rotated_photo[url_key])).size == (300, 400)


@pytest.mark.parametrize("url_key", ["url", "thumbnailUrl"])
async def test_photo_is_stored_without_exif(guest, rotated_photo, url_key):
    assert dict((await download_image(guest, rotated_photo[url_key])).getexif()) == {}


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
async def test_png_and_webp_are_stored_as_jpeg(guest, image_format):
    photo = (await post_photo(guest, encode_image(image_format=image_format))).json()

    assert (await download_image(guest, photo["url"])).format == "JPEG"


async def test_refusal_of_a_heic_file_named_jpg_names_the_format(guest):
    response = await post_photo(guest, b"\x00\x00\x00\x18ftypheic" + bytes(100))

    assert response.status_code == 422
    assert "HEIC" in response.json()["message"]


@pytest.mark.parametrize("content", [b"", b"plain text", encode_image((400, 300))[:700]])
async def test_unreadable_photo_gets_422(guest, content):
    assert (await post_photo(guest, content)).status_code == 422


@pytest.mark.parametrize("edge", [8_000, 20_000])
async def test_photo_over_50_megapixels_gets_422(guest, edge):
    content = BytesIO()
    Image.new("1", (edge, edge)).save(content, "PNG")

    assert "50 megapixels" in (await post_photo(guest, content.getvalue())).json()["message"]


async def test_photo_over_10_mb_gets_413(guest):
    assert (await post_photo(guest, bytes(11 * 1024 * 1024))).status_code == 413


async def test_only_unreferenced_photos_are_deleted_after_a_week(
    runtime, villa, manager, clock, run_job
):
    attached_id, abandoned_id = await upload_photo(manager), await upload_photo(manager)
    async with runtime.begin() as context:
        await context.db.execute(update(Property).values(photo_id=attached_id))
    clock.shift(timedelta(days=8))

    await run_job(delete_abandoned_photos)

    assert (await manager.client.get(f"/photos/{attached_id}")).status_code == 200
    assert list(runtime.settings.media_directory.rglob(f"{abandoned_id}*")) == []
