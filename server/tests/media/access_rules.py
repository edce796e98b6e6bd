from tests.support.access import SIGNED_IN, AccessRule, Call
from tests.support.factory import encode_image, upload_photo


async def arrange_photo(world):
    return Call(path={"photoId": await upload_photo(world.guest)})


RULES = {
    "uploadPhoto": AccessRule(SIGNED_IN, Call(files={"file": ("photo.jpg", encode_image())})),
    "getUploadedPhoto": AccessRule(("guest",), arrange_photo),
}
