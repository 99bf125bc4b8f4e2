import pytest

from lisan.translation.batch_plan import plan_batch

TURKISH_LINES = ["Günün çorbası", "Izgara tavuk", "Fırın sütlaç"]
ENGLISH_LINES = ["Soup of the day", "Grilled chicken with rice and vegetables", "Baked rice pudding"]

in_both_directions = pytest.mark.parametrize("pair", [("en", "tr"), ("tr", "en")])


@in_both_directions
def test_a_turkish_image_is_translated_into_english(pair):
    assert plan_batch([*TURKISH_LINES, "Welcome"], *pair).target == "en"


@in_both_directions
def test_an_english_image_is_translated_into_turkish(pair):
    assert plan_batch([*ENGLISH_LINES, "Hoş geldiniz"], *pair).target == "tr"


@in_both_directions
def test_a_bilingual_image_is_translated_into_english(pair):
    assert plan_batch(TURKISH_LINES + ENGLISH_LINES, *pair).target == "en"


def test_a_turkish_title_does_not_make_an_english_page_bilingual():
    assert plan_batch(["Ayasofya", ". ".join(ENGLISH_LINES)], "en", "tr").target == "tr"


def test_a_pair_without_turkish_follows_the_majority():
    assert plan_batch(["Bitte die Tür geschlossen halten", "Thank you"], "en", "de").target == "en"


def test_blocks_in_the_output_language_are_left_out():
    assert plan_batch(TURKISH_LINES + ENGLISH_LINES, "en", "tr").texts == TURKISH_LINES


@pytest.mark.parametrize("lines", [TURKISH_LINES, ENGLISH_LINES])
@pytest.mark.parametrize("text", ["Film", "%10", "1.250 TL"])
def test_an_ambiguous_block_follows_the_majority(lines, text):
    assert text in plan_batch([*lines, text], "en", "tr").texts


@pytest.mark.parametrize(
    "dish", ["Adana kebap", "Lahmacun", "PİDE", "Ayran", "Menemen", "Kuzu but", "Ezme 120 TRY", "2 x Tavuk but"]
)
def test_a_dish_is_never_left_out_as_english(dish):
    assert dish in plan_batch([*TURKISH_LINES, dish], "en", "tr").texts


def test_a_dish_that_is_also_a_spanish_word_is_translated():
    assert "Pide" in plan_batch([*TURKISH_LINES, "Pide"], "es", "tr").texts


@pytest.mark.parametrize("dish", ["Adana kebap", "Lahmacun", "Pide", "Ayran", "Menemen"])
def test_one_dish_is_enough_to_reverse_the_direction(dish):
    assert plan_batch([dish], "en", "tr").target == "en"


def test_prices_in_lira_do_not_make_an_english_menu_turkish():
    assert plan_batch(["Tea", "20 TL", "Beer", "150TL"], "en", "tr").target == "tr"


@in_both_directions
def test_an_image_without_letters_keeps_the_direction(pair):
    plan = plan_batch(["12:30", "₺45"], *pair)

    assert (plan.source, plan.target) == pair
