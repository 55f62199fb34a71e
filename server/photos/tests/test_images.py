import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from photos.images import process_jpeg
from testing.images import build_exif, build_jpeg, decode_image, encode_image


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


def test_color_profile_is_kept():
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = process_jpeg(build_jpeg(icc_profile=icc_profile))

    assert decode_image(image.full).info["icc_profile"] == icc_profile
    assert decode_image(image.thumbnail).info["icc_profile"] == icc_profile


def test_small_image_is_not_enlarged():
    assert decode_image(process_jpeg(build_jpeg((40, 30))).thumbnail).size == (40, 30)


@pytest.mark.parametrize("mode", ["L", "RGB", "CMYK"])
def test_every_jpeg_color_mode_gets_a_thumbnail(mode):
    content = encode_image(Image.new(mode, (500, 1000)))

    assert decode_image(process_jpeg(content).thumbnail).size == (200, 400)
