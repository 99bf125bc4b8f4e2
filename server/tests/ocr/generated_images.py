"""Images with known text, drawn with the Noto fonts."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont


def draw_page(*rows, font_name="NotoSans-Regular", text_color="black", background_color="white", mode="RGB"):
    """Draw one row every 60 pixels. The text after a tab is right-aligned."""
    image = Image.new(mode, (800, 100 + 60 * len(rows)), background_color)
    draw = ImageDraw.Draw(image)
    font = ImageFont.truetype(font_name, 40)
    for index, row in enumerate(rows):
        left_text, _, right_text = row.partition("\t")
        draw.text((50, 80 + 60 * index), left_text, text_color, font, anchor="lm")
        draw.text((750, 80 + 60 * index), right_text, text_color, font, anchor="rm")
    return image


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
