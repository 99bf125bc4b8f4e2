import json
import re
import unicodedata
from collections import Counter

import pytest

from lisan.data_files import PACKAGE_DATA_DIRECTORY

GLOSSARY_DIRECTORY = PACKAGE_DATA_DIRECTORY / "glossary"
ALL_PATHS = sorted(GLOSSARY_DIRECTORY.rglob("*.json"))
FOOD_PATHS = sorted(GLOSSARY_DIRECTORY.glob("food/*.json"))
SIGN_PATHS = sorted(GLOSSARY_DIRECTORY.glob("signs/*.json"))
DISH_PATHS = [path for path in FOOD_PATHS if path.stem not in {"ingredients", "menu_terms"}]
TERM_PATHS = [path for path in ALL_PATHS if path not in DISH_PATHS]

# Every `contains` code, with the words of an English dish name that require it.
NAME_PATTERNS_BY_CODE = {
    "gluten": "bread|flatbread|pastry|dough|bulgur|wheat|flour|semolina|noodle|pasta|dumpling|baklava|cake|sandwich",
    "milk": "milk|yogurt|cheese|butter|cream",
    "egg": "egg|omelette|mayonnaise",
    "tree_nuts": "nut|walnut|hazelnut|chestnut|pistachio|almond|baklava",
    "peanuts": "peanut",
    "sesame": "sesame|hummus",
    "fish": "fish|anchovies|bass|bream|salmon|trout|tuna|mackerel|sardine",
    "shellfish": "shrimp|mussel|squid|octopus|seafood",
    "soy": "soy",
    "celery": "celery",
    "mustard": "mustard",
    "beef": "beef",
    "lamb": "lamb|sheep",
    "chicken": "chicken",
    "offal": "liver|tripe|brain|tongue|intestine|stomach",
    "alcohol": "beer|wine|raki",
}


def load_entries(paths):
    return [entry for path in paths for entry in json.loads(path.read_text(encoding="utf-8"))]


def list_turkish_texts(entries):
    return [text for entry in entries for text in (entry["turkish"], *entry.get("variants", []))]


def normalize_turkish(text):
    lower_case_text = text.replace("I", "ı").replace("İ", "i").lower()
    return " ".join(re.findall(r"\w+", lower_case_text.replace("'", "")))


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


@pytest.mark.parametrize(
    ("paths", "minimum_count"),
    [(FOOD_PATHS, 400), (SIGN_PATHS, 300), ([GLOSSARY_DIRECTORY / "expressions.json"], 60)],
    ids=["food", "signs", "expressions"],
)
def test_topic_has_its_minimum_entry_count(paths, minimum_count):
    assert len(load_entries(paths)) >= minimum_count


@pytest.mark.parametrize(
    ("paths", "required_fields"),
    [
        (DISH_PATHS, {"id", "turkish", "english", "description", "turkishDescription", "contains"}),
        (TERM_PATHS, {"id", "turkish", "english"}),
    ],
    ids=["dishes", "terms"],
)
def test_entries_have_the_required_fields_and_optional_variants(paths, required_fields):
    assert [entry for entry in load_entries(paths) if entry.keys() - {"variants"} != required_fields] == []


def test_files_have_one_entry_per_line():
    for path in ALL_PATHS:
        entry_lines = path.read_text(encoding="utf-8").splitlines()[1:-1]
        assert len(entry_lines) == len(load_entries([path])), path.name


def test_ids_are_unique():
    assert find_duplicates(entry["id"] for entry in load_entries(ALL_PATHS)) == []


def test_ids_are_ascii_kebab_case():
    entry_ids = [entry["id"] for entry in load_entries(ALL_PATHS)]

    assert [entry_id for entry_id in entry_ids if not re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", entry_id)] == []


def test_turkish_texts_are_unique_ignoring_case_and_punctuation():
    texts = list_turkish_texts(load_entries(ALL_PATHS))

    assert find_duplicates(normalize_turkish(text) for text in texts) == []


def test_turkish_texts_use_composed_unicode():
    texts = list_turkish_texts(load_entries(ALL_PATHS))

    assert [text for text in texts if not unicodedata.is_normalized("NFC", text)] == []


def test_texts_are_capitalized_without_final_punctuation():
    entries = load_entries(ALL_PATHS)
    texts = list_turkish_texts(entries) + [entry["english"] for entry in entries]

    assert [text for text in texts if not re.fullmatch(r"[A-ZÇĞİÖŞÜ0-9].*[\w)]", text)] == []


@pytest.mark.parametrize("field", ["description", "turkishDescription"])
def test_descriptions_are_one_short_line(field):
    assert [dish["id"] for dish in load_entries(DISH_PATHS) if not re.fullmatch(r".{10,120}\.", dish[field])] == []


def test_contains_codes_are_known():
    codes = {code for dish in load_entries(DISH_PATHS) for code in dish["contains"]}

    assert codes - NAME_PATTERNS_BY_CODE.keys() == set()


@pytest.mark.parametrize("code", NAME_PATTERNS_BY_CODE)
def test_contains_includes_the_ingredients_in_the_dish_name(code):
    pattern = re.compile(rf"\b({NAME_PATTERNS_BY_CODE[code]})s?\b", re.IGNORECASE)
    matching_dishes = [dish for dish in load_entries(DISH_PATHS) if pattern.search(dish["english"])]

    assert [dish["id"] for dish in matching_dishes if code not in dish["contains"]] == []
