import tempfile

import pytest
from PIL import ExifTags, Image

from tests.ocr.generated_images import draw_page, encode_image

SIGN = draw_page("Müze girişi")
SIGN_BOX = {"x": 45, "y": 57, "width": 215, "height": 50, "angle": 0}
SIGN_PNG = encode_image(SIGN)


def post_image(client, content, **fields):
    return client.post("/ocr", files={"image": ("photo.jpg", content, "image/jpeg")}, data=fields)


def get_error(response):
    return response.status_code, response.json()["code"]


def test_ocr_returns_the_image_size_and_each_block(client):
    assert post_image(client, SIGN_PNG).json() == {
        "width": 800,
        "height": 160,
        "blocks": [{"text": "Müze girişi", "box": pytest.approx(SIGN_BOX, abs=10), "lineCount": 1}],
    }


def test_ocr_reports_the_upright_image_after_exif_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    result = post_image(client, encode_image(SIGN.rotate(90, expand=True), "JPEG", exif=exif)).json()

    assert (result["width"], result["height"]) == (800, 160)
    assert result["blocks"][0]["box"] == pytest.approx(SIGN_BOX, abs=10)


def test_ocr_reports_original_pixels_for_an_image_that_it_downscales(client):
    box = post_image(client, encode_image(SIGN.resize((4000, 800)), "JPEG")).json()["blocks"][0]["box"]

    assert box == pytest.approx({"x": 225, "y": 285, "width": 1075, "height": 250, "angle": 0}, abs=50)


def test_ocr_accepts_languages_with_capitals_and_spaces(client):
    assert post_image(client, SIGN_PNG, languages=" TR, zh-hans,").status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(SIGN_PNG.ljust(10 * 1024 * 1024 + 1), (413, "image_too_large"), id="over 10 MB"),
        pytest.param(encode_image(Image.new("1", (6000, 6000))), (422, "image_too_many_pixels"), id="36 megapixels"),
        pytest.param(SIGN_PNG[:1000], (422, "image_truncated"), id="truncated"),
        pytest.param(b"%PDF-1.7", (415, "unsupported_image"), id="not an image"),
        pytest.param(b"", (415, "unsupported_image"), id="empty"),
    ],
)
def test_ocr_rejects_a_bad_image_with_its_own_code(client, content, expected_error):
    assert get_error(post_image(client, content)) == expected_error


def test_ocr_rejects_an_unknown_language(client):
    assert get_error(post_image(client, SIGN_PNG, languages="tr,xx")) == (422, "unknown_language")


@pytest.mark.parametrize("languages", [",", "tr,en,de,fr"])
def test_ocr_rejects_too_few_or_too_many_languages(client, languages):
    assert get_error(post_image(client, SIGN_PNG, languages=languages)) == (422, "invalid_request")


def test_ocr_rejects_a_language_without_tesseract_data(create_client, tmp_path):
    response = post_image(create_client(tessdata_prefix=tmp_path), SIGN_PNG, languages="tr,ru")

    assert get_error(response) == (422, "ocr_language_unavailable")


def test_ocr_reads_turkish_without_tesseract_data(create_client, tmp_path):
    response = post_image(create_client(tessdata_prefix=tmp_path), SIGN_PNG)

    assert response.json()["blocks"][0]["text"] == "Müze girişi"


def test_ocr_needs_no_temporary_file_for_a_large_upload(client, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    assert post_image(client, SIGN_PNG.ljust(10 * 1024 * 1024)).status_code == 200
