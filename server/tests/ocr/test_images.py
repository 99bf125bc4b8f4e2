import struct
from contextlib import suppress
from random import Random

import pytest
from PIL import ExifTags, Image

from lisan.errors import LisanError
from lisan.ocr.errors import TooManyPixelsError, TruncatedImageError, UnsupportedImageError
from lisan.ocr.images import decode_image
from tests.ocr.generated_images import draw_page, encode_image

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def get_corner_color(content):
    return decode_image(content).pixels[0, 0].tolist()


@pytest.mark.parametrize("image_format", FORMATS)
def test_each_format_decodes_to_bgr(image_format):
    content = encode_image(Image.new("RGB", (64, 64), (200, 100, 50)), image_format)

    assert get_corner_color(content) == pytest.approx([50, 100, 200], abs=4)


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [("L", 128, "JPEG"), ("CMYK", (0, 0, 0, 127), "JPEG"), ("I;16", 32768, "PNG"), ("P", (128, 128, 128), "PNG")],
)
def test_each_color_mode_keeps_its_brightness(mode, color, image_format):
    assert get_corner_color(encode_image(Image.new(mode, (64, 64), color), image_format)) == [128, 128, 128]


@pytest.mark.parametrize(("text_color", "expected_background"), [("black", [255, 255, 255]), ("white", [0, 0, 0])])
def test_transparency_becomes_a_background_that_contrasts_with_the_text(text_color, expected_background):
    image = draw_page("Giriş", text_color=text_color, background_color=(0, 0, 0, 0), mode="RGBA")

    assert get_corner_color(encode_image(image)) == expected_background


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_orientation_is_applied_once(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 8

    image = decode_image(encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif.tobytes()))

    assert (image.width, image.height, image.pixels.shape) == (64, 128, (128, 64, 3))


@pytest.mark.parametrize("image_format", FORMATS)
def test_a_truncated_file_is_rejected(image_format):
    content = encode_image(draw_page("Müze girişi"), image_format)

    with pytest.raises(TruncatedImageError):
        decode_image(content[: len(content) * 2 // 3])


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "BMP"])
def test_other_image_formats_are_rejected(image_format):
    with pytest.raises(UnsupportedImageError):
        decode_image(encode_image(draw_page("Giriş"), image_format))


@pytest.mark.parametrize("side_length", [8000, 65000])
def test_a_decompression_bomb_is_rejected_by_its_header(side_length):
    content = encode_image(Image.new("RGB", (123, 123)), "JPEG")

    with pytest.raises(TooManyPixelsError):
        decode_image(content.replace(struct.pack(">HH", 123, 123), struct.pack(">HH", side_length, side_length)))


@pytest.mark.parametrize("image_format", FORMATS)
def test_corrupt_bytes_give_an_image_or_a_client_error(image_format):
    random = Random(1)
    content = encode_image(draw_page("Giriş").resize((160, 64)), image_format)

    for _ in range(100):
        corrupt_content = bytearray(content)
        corrupt_content[random.randrange(len(content))] = random.randrange(256)
        with suppress(LisanError):
            assert decode_image(bytes(corrupt_content)).pixels.shape[2] == 3
