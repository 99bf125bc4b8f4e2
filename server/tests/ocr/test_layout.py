import pytest

from lisan.ocr.layout import group_into_blocks
from lisan.ocr.paragraphs import join_lines
from tests.ocr.generated_lines import create_column


def get_block_texts(lines):
    return [join_lines(block) for block in group_into_blocks(lines[::-1], 0)]


@pytest.mark.parametrize(
    ("texts", "expected_text"),
    [
        (["Park etmek ya-", "saktır"], "Park etmek yasaktır"),
        (["PARK ETMEK YA-", "SAKTIR"], "PARK ETMEK YASAKTIR"),
        (["Kadıköy-", "Eminönü"], "Kadıköy-Eminönü"),
        (["Lütfen kapıyı", "kapalı tutun"], "Lütfen kapıyı kapalı tutun"),
        (["İNŞAATA GİRMEK", "TEHLİKELİ VE", "YASAKTIR"], "İNŞAATA GİRMEK TEHLİKELİ VE YASAKTIR"),
        (["Domates, Biber,", "Soğan"], "Domates, Biber, Soğan"),
        (["NO", "SMOKING"], "NO SMOKING"),
        (["Ferries now leave from", "Karaköy every hour."], "Ferries now leave from Karaköy every hour."),
        (["请不要在这里", "吸烟。"], "请不要在这里吸烟。"),
    ],
)
def test_a_wrapped_sentence_is_joined(texts, expected_text):
    assert get_block_texts(create_column(*texts)) == [expected_text]


@pytest.mark.parametrize(
    "texts",
    [
        ["Mercimek çorbası", "İmam bayıldı", "Izgara köfte"],
        ["ADANA KEBAP", "LAHMACUN", "KISIR"],
        ["ADANA KEBAP", "LAHMACUN", "Fiyatlara KDV dahildir"],
        ["çay 30 ₺", "kahve 80 ₺"],
        ["- domates", "- biber"],
        ["GİRİLMEZ", "PARK YAPILMAZ"],
        ["Fethiye", "Ölüdeniz"],
    ],
)
def test_list_items_stay_separate(texts):
    assert get_block_texts(create_column(*texts)) == texts


def test_each_price_follows_the_dish_on_its_row():
    lines = create_column("çay", "türk kahvesi") + create_column("30 ₺", "80 TL", left=600, top=8)

    assert get_block_texts(lines) == ["çay", "30 ₺", "türk kahvesi", "80 TL"]


def test_a_dish_takes_one_price_from_a_misaligned_column():
    prices = create_column("200", left=300, top=28) + create_column("250", left=300, top=68)

    assert get_block_texts(create_column("Pide", "Mantı") + prices) == ["Pide", "200", "Mantı", "250"]


@pytest.mark.parametrize(("top", "spacing"), [(-40, 70), (35, 38), (30, 50)])
def test_prices_follow_their_dishes_when_rows_converge_or_tilt(top, spacing):
    dishes = create_column("Pide", "Mantı", "Ayran", "Salep")
    prices = create_column("200", "250", "40", "90", left=900, top=top, spacing=spacing)

    assert get_block_texts(dishes + prices) == ["Pide", "200", "Mantı", "250", "Ayran", "40", "Salep", "90"]


def test_menu_columns_are_read_one_after_the_other_below_their_heading():
    heading = create_column("Günün yemekleri ve içecekleri", left=100, top=-120)
    dishes = create_column("Pide", "Mantı") + create_column("200", "250", left=300)
    drinks = create_column("Ayran", "Şalgam", left=500) + create_column("40", "45", left=800)

    texts = get_block_texts(drinks + heading + dishes)

    assert texts == ["Günün yemekleri ve içecekleri", "Pide", "200", "Mantı", "250", "Ayran", "40", "Şalgam", "45"]


def test_a_heading_is_not_joined_to_smaller_text():
    lines = create_column("Künefe", height=60) + create_column("peynirli tatlı", top=55, height=30)

    assert get_block_texts(lines) == ["Künefe", "peynirli tatlı"]


def test_distant_lines_are_not_joined():
    assert get_block_texts(create_column("Giriş") + create_column("çıkış", top=200)) == ["Giriş", "çıkış"]
