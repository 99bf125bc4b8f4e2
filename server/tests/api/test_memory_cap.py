import io
import subprocess
import sys

import pytest
from PIL import Image

# Decodes standard input with 32 MB of address space to spare, and prints the error's code.
CAPPED_DECODER = """
import resource, sys
from pathlib import Path
from lisan.errors import LisanError
from lisan.ocr.images import decode_image

content = sys.stdin.buffer.read()
limit = int(Path("/proc/self/statm").read_text().split()[0]) * resource.getpagesize() + 32_000_000
resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
try:
    decode_image(content)
except LisanError as error:
    print(error.code)
"""


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_AS")
@pytest.mark.parametrize("side_length", [9_000, 15_000])
def test_a_decompression_bomb_is_refused_under_a_memory_cap(side_length):
    bomb = io.BytesIO()
    Image.new("1", (side_length, side_length)).save(bomb, "PNG")

    process = subprocess.run([sys.executable, "-c", CAPPED_DECODER], input=bomb.getvalue(), stdout=subprocess.PIPE)

    assert process.stdout == b"image_too_many_pixels\n"
