import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from photos.images import process_jpeg
from testing.images import build_exif, build_jpeg, decode_image, encode_image

ROTATED_EXIF = build_exif({ExifTags.Base.Orientation: 6}).tobytes()


@pytest.mark.parametrize("option_name", ["comment", "xmp"])
def test_text_metadata_is_removed(option_name):
    content = build_jpeg(**{option_name: b"private"})

    image = process_jpeg(content)

    assert b"private" in content
    assert b"private" not in image.full + image.thumbnail


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_is_applied(orientation):
    upload = Image.new("L", (32, 16), "black")
    upload.paste("white", (0, 0, 8, 8))
    content = encode_image(upload, exif=build_exif({ExifTags.Base.Orientation: orientation}))
    expected_image = ImageOps.exif_transpose(decode_image(content))

    image = decode_image(process_jpeg(content).full)

    assert (image.size, image.getbbox()) == (expected_image.size, expected_image.getbbox())


def test_orientation_is_applied_despite_a_malformed_tag():
    exif = build_exif({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"}).tobytes()
    # Renumbers Make (0x010f) as XResolution (0x011a), whose value must be a number.
    malformed_exif = exif.replace(b"\x01\x0f", b"\x01\x1a")

    image = process_jpeg(build_jpeg((80, 60), exif=malformed_exif))

    assert decode_image(image.full).size == (60, 80)


@pytest.mark.parametrize(
    "malformed_exif",
    [
        pytest.param(ROTATED_EXIF.replace(b"\0\3\0\0\0\1", b"\0\3\0\0\0\0"), id="value count of 0"),
        pytest.param(ROTATED_EXIF.replace(b"MM", b"XX"), id="unknown byte order"),
        pytest.param(ROTATED_EXIF[:12], id="truncated header"),
    ],
)
def test_unreadable_orientation_is_ignored(malformed_exif):
    image = process_jpeg(build_jpeg((80, 60), exif=malformed_exif, dpi=(72, 72)))

    assert decode_image(image.full).size == (80, 60)


def test_color_profile_is_kept():
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = process_jpeg(build_jpeg(icc_profile=icc_profile))

    assert decode_image(image.full).info["icc_profile"] == icc_profile
    assert decode_image(image.thumbnail).info["icc_profile"] == icc_profile


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((1600, 1200), (400, 300)),
        ((40, 30), (40, 30)),
        ((1, 1600), (1, 400)),
        ((1600, 1), (400, 1)),
    ],
)
def test_thumbnail_is_scaled_down_to_400_pixels(size, expected_size):
    assert decode_image(process_jpeg(build_jpeg(size)).thumbnail).size == expected_size


@pytest.mark.parametrize("mode", ["L", "RGB", "CMYK"])
def test_every_jpeg_color_mode_gets_a_thumbnail(mode):
    content = encode_image(Image.new(mode, (500, 1000)))

    assert decode_image(process_jpeg(content).thumbnail).size == (200, 400)
