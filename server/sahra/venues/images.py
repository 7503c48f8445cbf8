"""Converts an uploaded photo to upright sRGB WebP renditions without metadata."""

from dataclasses import dataclass
from io import BytesIO

import structlog
from PIL import Image, ImageCms, ImageOps

from sahra.core.middleware import MAX_PHOTO_BYTES, PhotoTooLargeError
from sahra.venues.errors import PhotoResolutionError, UnsupportedPhotoError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# The largest frame that cameras sold as 50 megapixels produce.
MAX_PIXEL_COUNT = 8192 * 6144
HERO_BOUNDS = (1600, 1600)
LIST_BOUNDS = (720, 720)
WEBP_QUALITY = 80

logger = structlog.get_logger()


@dataclass(frozen=True)
class Renditions:
    list_image: bytes
    hero_image: bytes


def create_renditions(content: bytes) -> Renditions:
    """Decode, resize and encode content. This is CPU-bound: call it in a worker thread."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"byte_count={len(content)} exceeds {MAX_PHOTO_BYTES}")
    try:
        hero_image = decode_photo(content)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedPhotoError(f"decoding failed with {type(error).__name__}") from error

    list_image = hero_image.copy()
    list_image.thumbnail(LIST_BOUNDS, Image.Resampling.LANCZOS)
    return Renditions(list_image=encode_webp(list_image), hero_image=encode_webp(hero_image))


def decode_photo(content: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    # Image.open has read only the header, so an oversized image is refused before it is decoded.
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoResolutionError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")

    image.draft(None, HERO_BOUNDS)
    ImageOps.exif_transpose(image, in_place=True)
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = convert_to_rgb(image)
    image.thumbnail(HERO_BOUNDS, Image.Resampling.LANCZOS)
    if icc_profile:
        convert_to_srgb(image, icc_profile)
    image.info.clear()
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_to_srgb(image: Image.Image, icc_profile: bytes) -> None:
    """Convert image in place; a Display P3 photo looks desaturated once its profile is removed."""
    try:
        source_profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, source_profile, srgb_profile, inPlace=True)
    except ImageCms.PyCMSError as error:
        logger.warning("photo_icc_profile_ignored", reason=str(error))


def encode_webp(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY)
    return buffer.getvalue()
