"""Decodes an uploaded picture and encodes it again, upright and without metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.media.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85
# The file type box that starts a HEIC file, at byte 4. Pillow cannot identify this format.
HEIC_SIGNATURES = (b"ftypheic", b"ftypheix", b"ftyphevc", b"ftypmif1", b"ftypmsf1")

TOO_MANY_PIXELS = LocalizedText(
    en=f"This photo is larger than {MAX_MEGAPIXELS} megapixels.",
    id=f"Foto ini lebih besar dari {MAX_MEGAPIXELS} megapiksel.",
)
HEIC_NOT_SUPPORTED = LocalizedText(
    en="This is a HEIC photo. Send it as JPEG, PNG or WebP.",
    id="Ini foto HEIC. Kirim sebagai JPEG, PNG, atau WebP.",
)
UNREADABLE = LocalizedText(
    en="This photo cannot be read. Send a JPEG, PNG or WebP picture.",
    id="Foto ini tidak dapat dibaca. Kirim gambar JPEG, PNG, atau WebP.",
)


def encode_photo_sizes(source: IO[bytes]) -> dict[PhotoSize, BytesIO]:
    image = decode_image(source)
    encoded = {}
    for size, edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((edge, edge))
        encoded[size] = BytesIO()
        image.save(encoded[size], "JPEG", quality=JPEG_QUALITY)
        encoded[size].seek(0)
    return encoded


def decode_image(source: IO[bytes]) -> Image.Image:
    if source.read(12)[4:] in HEIC_SIGNATURES:
        raise InvalidFieldsError({"file": HEIC_NOT_SUPPORTED})
    try:
        image = Image.open(source, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise InvalidFieldsError({"file": TOO_MANY_PIXELS})
        image.thumbnail((MAX_EDGE_PIXELS[PhotoSize.FULL],) * 2)
        upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidFieldsError({"file": TOO_MANY_PIXELS}) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldsError({"file": UNREADABLE}) from error
    # A new image carries no metadata, and JPEG needs an opaque background.
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    return opaque
