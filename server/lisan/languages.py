"""The supported languages. The app imports the same JSON file."""

from pydantic import TypeAdapter

from lisan.data_files import PACKAGE_DATA_DIRECTORY
from lisan.errors import UnknownLanguageError
from lisan.schemas import CamelCaseModel

ENGLISH = "en"
TURKISH = "tr"


class Language(CamelCaseModel):
    code: str
    name: str
    script: str
    """The ISO 15924 code of the language's usual script."""
    is_popular: bool


LANGUAGES = {
    language.code: language
    for language in TypeAdapter(list[Language]).validate_json((PACKAGE_DATA_DIRECTORY / "languages.json").read_bytes())
}
_CODES_BY_LOWER_CASE = {code.lower(): code for code in LANGUAGES}


def parse_language_code(value: str, field_name: str) -> str:
    """Return the canonical form of the BCP 47 code `value`, ignoring case and surrounding spaces."""
    code = _CODES_BY_LOWER_CASE.get(value.strip().lower())
    if code is None:
        raise UnknownLanguageError(f"{field_name} is not a supported language code")
    return code
