import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from sahra.core.middleware import MAX_PHOTO_BYTES, PhotoTooLargeError
from sahra.venues.images import create_renditions


def encode_image(image_format="JPEG", *, size=(64, 48), mode="RGB", color="red", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def render_hero(content):
    return Image.open(BytesIO(create_renditions(content).hero_image))


@pytest.fixture
def upload_photo(client, manager):
    def upload(content):
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        path = f"/venues/{manager.venue.id}/photos"
        return client.post(path, files=files, headers=manager.headers)

    return upload


@pytest.fixture
async def photo_urls(upload_photo):
    responses = [await upload_photo(encode_image(color=color)) for color in ("red", "blue")]
    return [response.json()["url"] for response in responses]


@pytest.fixture
def get_public_photos(client, manager):
    async def get_photos():
        return (await client.get(f"/venues/{manager.venue.id}")).json()["photos"]

    return get_photos


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_is_served_publicly_as_immutable_webp(client, upload_photo, image_format):
    url = (await upload_photo(encode_image(image_format))).json()["url"]

    response = await client.get(url)

    assert Image.open(BytesIO(response.content)).format == "WEBP"
    assert response.headers["content-type"] == "image/webp"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_photo_has_a_hero_and_a_list_size(client, upload_photo):
    url = (await upload_photo(encode_image(size=(4000, 3000)))).json()["url"]

    responses = [await client.get(url), await client.get(f"{url}?size=list")]

    sizes = [Image.open(BytesIO(response.content)).size for response in responses]
    assert sizes == [(1600, 1200), (720, 540)]


def test_photo_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert render_hero(encode_image(size=(64, 48), exif=exif)).size == (48, 64)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    hero = render_hero(encode_image(exif=exif, icc_profile=icc_profile, xmp=b"<x:xmpmeta/>"))

    assert not {"exif", "icc_profile", "xmp"} & set(hero.info)


@pytest.mark.parametrize(
    ("content", "expected_pixel"),
    [
        (encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0)), (255, 255, 255)),
        (encode_image("PNG", mode="I;16", color=32768), (128, 128, 128)),
        (encode_image(mode="CMYK", color=(0, 255, 255, 0)), (255, 0, 0)),
        (encode_image(icc_profile=b"corrupt"), (255, 0, 0)),
    ],
    ids=["transparent", "16-bit", "cmyk", "corrupt colour profile"],
)
def test_unusual_colour_data_keeps_its_appearance(content, expected_pixel):
    assert render_hero(content).getpixel((0, 0)) == pytest.approx(expected_pixel, abs=4)


def test_frame_of_a_50_megapixel_camera_is_accepted():
    assert render_hero(encode_image(size=(8160, 6144), mode="L")).width == 1600


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image("GIF"),
        encode_image(size=(640, 480))[:2000],
    ],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_unreadable_file_is_refused(upload_photo, content):
    response = await upload_photo(content)

    assert (response.status_code, list(response.json()["fields"])) == (415, ["file"])


@pytest.mark.parametrize("side", [7100, 14_000])
async def test_photo_over_50_megapixels_is_refused(upload_photo, side):
    response = await upload_photo(encode_image("PNG", size=(side, side), mode="1", color=0))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


def test_photo_over_15_megabytes_is_refused():
    with pytest.raises(PhotoTooLargeError):
        create_renditions(encode_image().ljust(MAX_PHOTO_BYTES + 1, b"\0"))


async def test_photo_of_exactly_15_megabytes_is_accepted(upload_photo):
    assert (await upload_photo(encode_image().ljust(MAX_PHOTO_BYTES, b"\0"))).status_code == 201


async def test_concurrent_uploads_stop_at_eight(upload_photo, get_public_photos):
    contents = [encode_image(size=(64 + index, 48)) for index in range(9)]

    responses = await asyncio.gather(*map(upload_photo, contents))

    assert sorted(response.status_code for response in responses) == [201] * 8 + [409]
    assert len(await get_public_photos()) == 8


async def test_repeated_upload_adds_nothing(upload_photo, photo_urls, get_public_photos):
    await upload_photo(encode_image(color="red"))

    assert await get_public_photos() == photo_urls


async def test_photos_are_reordered(client, manager, photo_urls, get_public_photos):
    path = f"/venues/{manager.venue.id}/photo-order"

    await client.put(path, json={"photos": photo_urls[::-1]}, headers=manager.headers)

    assert await get_public_photos() == photo_urls[::-1]


async def test_order_must_name_exactly_the_venues_photos(client, manager, photo_urls):
    path = f"/venues/{manager.venue.id}/photo-order"
    body = {"photos": [photo_urls[0], "https://example.com/other.jpg"]}

    response = await client.put(path, json=body, headers=manager.headers)

    assert response.json()["code"] == "photos_changed"


async def test_removed_photo_is_no_longer_served(client, manager, photo_urls):
    path = f"/venues/{manager.venue.id}{photo_urls[0]}"

    response = await client.delete(path, headers=manager.headers)

    assert response.json()["photos"] == photo_urls[1:]
    assert (await client.get(photo_urls[0])).status_code == 404


async def test_photo_cannot_be_removed_through_another_venue(client, create_manager, photo_urls):
    other = await create_manager()

    await client.delete(f"/venues/{other.venue.id}{photo_urls[0]}", headers=other.headers)

    assert (await client.get(photo_urls[0])).status_code == 200
