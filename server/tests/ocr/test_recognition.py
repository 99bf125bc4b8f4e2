from random import Random

import pytest
from PIL import Image, ImageDraw

from tests.ocr.generated_images import draw_page

NOTICE_ROWS = ("Bu alanda sigara içmek ya-", "saktır ve cezası vardır.")
NOTICE_TEXT = "Bu alanda sigara içmek yasaktır ve cezası vardır."


def draw_rotated_notice(angle):
    return draw_page(*NOTICE_ROWS).rotate(-angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")


@pytest.mark.parametrize("font_name", ["NotoSans-Regular", "NotoSerif-Bold"])
@pytest.mark.parametrize("text", ["İmam bayıldı", "Izgara köfte", "AĞIZ VE DİŞ SAĞLIĞI", "Çiğ köfte dürüm", "Çay"])
def test_turkish_letters_are_exact(read_texts, text, font_name):
    assert read_texts(draw_page(text, font_name=font_name)) == [text]


def test_english_capitals_gain_no_turkish_marks(read_texts):
    assert read_texts(draw_page("THIS IS GRILLED FISH")) == ["THIS IS GRILLED FISH"]


@pytest.mark.parametrize("text", ["iPhone and WiFi", "Isaac Simmons", "CHICAGO ILLINOIS"])
def test_foreign_names_keep_their_spelling(read_texts, text):
    assert read_texts(draw_page(text)) == [text]


def test_a_long_line_keeps_its_final_price(read_texts):
    assert read_texts(draw_page("Yetişkinler için giriş ücreti 1100 ₺")) == ["Yetişkinler için giriş ücreti 1100 ₺"]


def test_condensed_type_is_read(read_texts):
    assert read_texts(draw_page("Kuşbaşılı kaşarlı pide").resize((400, 160))) == ["Kuşbaşılı kaşarlı pide"]


@pytest.mark.parametrize("price", ["120 ₺", "₺120", "1.250 TL", "€120", "$120", "£120", "6120"])
def test_a_price_keeps_its_currency(read_texts, price):
    assert read_texts(draw_page(f"Mercimek çorbası\t{price}")) == ["Mercimek çorbası", price]


def test_the_symbol_for_tonnes_is_not_a_lira_sign(read_texts):
    assert read_texts(draw_page("Azami yük 12 t")) == ["Azami yük 12 t"]


def test_dot_leaders_are_dropped(read_texts):
    menu = draw_page(f"Çoban salatası {'.' * 28}\t150 ₺", f"Fırın sütlaç {'.' * 34}\t140 ₺")

    assert read_texts(menu) == ["Çoban salatası", "150 ₺", "Fırın sütlaç", "140 ₺"]


def test_wrapped_lines_form_one_block(read_blocks):
    assert [(block.text, block.line_count) for block in read_blocks(draw_page(*NOTICE_ROWS))] == [(NOTICE_TEXT, 2)]


@pytest.mark.parametrize("angle", [12, -30, 90, -90, 175])
def test_rotated_text_is_read(read_texts, angle):
    assert read_texts(draw_rotated_notice(angle)) == [NOTICE_TEXT]


@pytest.mark.parametrize("angle", [12, -30, 90, -90, 175])
def test_a_box_has_the_clockwise_angle_of_its_text(read_blocks, angle):
    [block] = read_blocks(draw_rotated_notice(angle))

    assert block.box.angle == pytest.approx(angle, abs=2)


@pytest.mark.parametrize(
    ("language", "text", "font_name"),
    [
        ("de", "Große Käseplatte", "NotoSans-Regular"),
        ("cs", "Český jídelní lístek", "NotoSans-Regular"),
        ("es", "POLICÍA MUNICIPAL", "NotoSans-Regular"),
        ("pl", "Wejście do muzeum", "NotoSans-Regular"),
        ("ro", "Ieșire și informații", "NotoSans-Regular"),
        ("hr", "Šumska staza", "NotoSans-Regular"),
        ("az", "Təcili yardım məntəqəsi", "NotoSans-Regular"),
        ("ru", "Вход в музей", "NotoSans-Regular"),
        ("ru", "РЕСТОРАН", "NotoSans-Regular"),
        ("ar", "مدخل المتحف الوطني", "NotoSansArabic-Regular"),
    ],
)
def test_the_other_language_of_the_pair_is_read(read_texts, language, text, font_name):
    assert read_texts(
        draw_page(text, font_name=font_name, text_color="white", background_color="navy"), [language, "tr"]
    ) == [text]


@pytest.mark.parametrize("language", ["ru", "ar", "ja"])
def test_turkish_is_read_when_paired_with_another_script(read_texts, language):
    assert read_texts(draw_page("Karışık ızgara\t380 ₺"), [language, "tr"]) == ["Karışık ızgara", "380 ₺"]


def test_one_line_may_mix_scripts(read_texts):
    assert read_texts(draw_page("Balık çorbası Рыбный суп"), ["ru", "tr"]) == ["Balık çorbası Рыбный суп"]


def test_a_turkish_sentence_keeps_a_word_in_another_script(read_texts):
    assert read_texts(draw_page("Bugün sıcak çorba için борщ"), ["ru", "tr"]) == ["Bugün sıcak çorba için борщ"]


@pytest.mark.parametrize("language", ["en", "ar", "ja"])
def test_shapes_without_text_give_no_blocks(read_texts, language):
    random = Random(1)
    image = Image.frombytes("L", (600, 600), random.randbytes(600 * 600))
    for _ in range(40):
        center = random.randrange(600), random.randrange(600)
        ImageDraw.Draw(image).circle(center, random.randint(10, 70), random.randrange(256), outline=0, width=6)

    assert read_texts(image, [language, "tr"]) == []


@pytest.mark.parametrize("size", [(1, 1), (5000, 1), (2, 5000)])
def test_degenerate_sizes_give_no_blocks(read_texts, size):
    assert read_texts(Image.new("RGB", size)) == []
