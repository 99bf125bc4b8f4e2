"""Decoding of uploaded images, in memory and with bounded memory."""

from dataclasses import dataclass
from io import BytesIO

import numpy as np
from cv2.typing import MatLike
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from lisan.ocr.errors import TooManyPixelsError, TruncatedImageError, UnsupportedImageError

register_heif_opener(decode_threads=1)

# Each limit keeps its decoder under about 200 MB. Baseline JPEG decodes at a reduced scale; WebP holds four copies.
MAX_PIXEL_COUNTS = {"JPEG": 52_000_000, "MPO": 52_000_000, "HEIF": 25_000_000, "PNG": 17_000_000, "WEBP": 13_000_000}
MAX_PROGRESSIVE_JPEG_PIXEL_COUNT = 17_000_000
FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_SIDE_LENGTH = 2048
SIDEWAYS_EXIF_ORIENTATIONS = {5, 6, 7, 8}


@dataclass(frozen=True)
class UprightImage:
    width: int
    height: int
    pixels: MatLike
    """BGR, downscaled to at most `MAX_SIDE_LENGTH`. `width` and `height` are the size before that."""

    @property
    def downscale_factor(self) -> float:
        return max(self.width, self.height) / int(max(self.pixels.shape[:2]))


def decode_image(content: bytes) -> UprightImage:
    try:
        with Image.open(BytesIO(content), formats=FORMATS) as image:
            return _load_upright_image(image)
    except UnidentifiedImageError:
        raise UnsupportedImageError("image is not a JPEG, PNG, WebP or HEIC file") from None
    except Image.DecompressionBombError:
        raise TooManyPixelsError(f"image has more than {max(MAX_PIXEL_COUNTS.values())} pixels") from None
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError):
        raise TruncatedImageError("image is truncated or corrupt") from None


def _load_upright_image(image: Image.Image) -> UprightImage:
    width, height = image.size
    is_progressive = image.format in ("JPEG", "MPO") and "progressive" in image.info
    max_pixel_count = MAX_PROGRESSIVE_JPEG_PIXEL_COUNT if is_progressive else MAX_PIXEL_COUNTS[str(image.format)]
    if width * height > max_pixel_count:
        raise TooManyPixelsError(f"image has {width * height} pixels; the {image.format} limit is {max_pixel_count}")

    if image.mode == "I;16":
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes without interpolation.
        image = image.convert("RGBA")
    image.thumbnail((MAX_SIDE_LENGTH, MAX_SIDE_LENGTH), reducing_gap=1)
    if image.getexif().get(ExifTags.Base.Orientation) in SIDEWAYS_EXIF_ORIENTATIONS:
        width, height = height, width
    ImageOps.exif_transpose(image, in_place=True)
    if image.has_transparency_data:
        image = _add_background(image.convert("RGBA"))
    pixels = np.frombuffer(image.convert("RGB").tobytes("raw", "BGR"), np.uint8)
    return UprightImage(width, height, pixels.reshape(image.height, image.width, 3))


def _add_background(image: Image.Image) -> Image.Image:
    """Composite light content over black and dark content over white."""
    histogram = image.convert("L").histogram(mask=image.getchannel("A"))
    color = "black" if sum(histogram[128:]) > sum(histogram[:128]) else "white"
    return Image.alpha_composite(Image.new("RGBA", image.size, color), image)
