"""The response of `POST /ocr`."""

from pydantic import Field

from lisan.schemas import CamelCaseModel


class TextBox(CamelCaseModel):
    """A rectangle in pixels of the upright image.

    `x` and `y` are the top-left corner of the unrotated rectangle, which is then rotated by `angle` degrees
    clockwise about its centre. `width` runs along the lines of text.
    """

    x: int
    y: int
    width: int
    height: int
    angle: float = Field(ge=-180, le=180)


class TextBlock(CamelCaseModel):
    text: str
    box: TextBox
    line_count: int = Field(description="The number of printed lines that were joined into `text`.")


class OcrResponse(CamelCaseModel):
    width: int = Field(description="The width of the upright image, after its EXIF orientation is applied.")
    height: int
    blocks: list[TextBlock] = Field(description="In reading order. A price directly follows the item on its row.")
