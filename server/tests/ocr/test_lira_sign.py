import pytest

from lisan.ocr.lira_sign import unify_lira_signs
from tests.ocr.generated_lines import create_column


def get_last_text(lines):
    return unify_lira_signs(lines)[-1].text


def test_t_after_a_number_is_lira_beside_other_lira_prices():
    assert get_last_text(create_column("20 ₺", "18t")) == "18 ₺"


@pytest.mark.parametrize("text", ["6185", "1185", "b185", "t185"])
def test_a_misread_leading_sign_is_restored_from_its_column(text):
    assert get_last_text(create_column("₺90", "₺240", text)) == "₺185"


@pytest.mark.parametrize("text", ["1756", "175b"])
def test_a_misread_trailing_sign_is_restored_from_its_column(text):
    assert get_last_text(create_column("90 ₺", "240 ₺", text)) == "175 ₺"


def test_a_leading_1_stays_in_an_amount_of_the_usual_length():
    assert get_last_text(create_column("₺90", "₺240", "185")) == "185"


def test_a_leading_6_stays_if_most_prices_have_no_sign():
    assert get_last_text(create_column("₺90", "₺240", "300", "450", "650")) == "650"


def test_a_number_outside_the_price_column_is_unchanged():
    assert get_last_text(create_column("₺90", "₺240", left=600) + create_column("1985")) == "1985"
