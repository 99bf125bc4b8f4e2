import pytest

from lisan.ocr.pipeline import recognize_image
from tests.ocr.generated_images import encode_image


@pytest.fixture
def read_blocks(session_resources):
    def read_blocks(image, languages=("en", "tr")):
        return recognize_image(encode_image(image), languages, session_resources.settings).blocks

    return read_blocks


@pytest.fixture
def read_texts(read_blocks):
    return lambda *args: [block.text for block in read_blocks(*args)]
