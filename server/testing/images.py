from io import BytesIO

from PIL import ExifTags, Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_jpeg(size=(800, 600), **options):
    return encode_image(Image.new("RGB", size, "seagreen"), **options)


def build_exif(values_by_tag):
    exif = Image.Exif()
    exif.update(values_by_tag)
    return exif


def build_camera_jpeg():
    """Returns 800 x 600 pixels with orientation 6 and a GPS tag. Upright, the top is white."""
    image = Image.new("L", (800, 600), "black")
    image.paste("white", (0, 0, 400, 600))
    gps_tags = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    exif = build_exif({ExifTags.Base.Orientation: 6, ExifTags.IFD.GPSInfo: gps_tags})
    return encode_image(image, exif=exif)


def build_jpeg_with_declared_size(width, height):
    """Returns a small JPEG whose frame header declares `width` x `height` pixels."""
    content = bytearray(build_jpeg((8, 8)))
    size_offset = content.index(b"\xff\xc0") + 5
    content[size_offset : size_offset + 4] = height.to_bytes(2) + width.to_bytes(2)
    return bytes(content)
