"""Requests and responses of the translation routes. A validator's `LisanError` keeps its own code."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator

from lisan.languages import parse_language_code
from lisan.schemas import CamelCaseModel
from lisan.text.normalization import normalize_text
from lisan.translation.errors import BlankTextError, IdenticalLanguagesError, TextTooLongError, TooManyTextsError

MAX_TEXT_LENGTH = 5_000
MAX_BATCH_TEXT_COUNT = 500
MAX_BATCH_LENGTH = 20_000


def _remove_lone_surrogates(text: str) -> str:
    return text.encode(errors="ignore").decode()


# An input field's length limit can cut an emoji in half, and the remaining surrogate has no UTF-8 encoding.
WellFormedText = Annotated[str, AfterValidator(_remove_lone_surrogates)]


class LanguagePairRequest(CamelCaseModel):
    source: str = Field(examples=["en"])
    target: str = Field(examples=["tr"])

    @field_validator("source", "target")
    @classmethod
    def normalize_language_code(cls, value: str, info: ValidationInfo) -> str:
        return parse_language_code(value, str(info.field_name))

    @model_validator(mode="after")
    def reject_identical_languages(self) -> Self:
        if self.source == self.target:
            raise IdenticalLanguagesError("source and target must differ")
        return self


class TranslateRequest(LanguagePairRequest):
    text: WellFormedText = Field(
        description=f"At most {MAX_TEXT_LENGTH} characters.", examples=["Where is the station?"]
    )
    detect: bool = False

    @field_validator("text")
    @classmethod
    def validate_text(cls, text: str) -> str:
        _validate_length(text, "text", MAX_TEXT_LENGTH)
        return text


class BatchTranslateRequest(LanguagePairRequest):
    texts: list[WellFormedText] = Field(
        description=f"At most {MAX_BATCH_TEXT_COUNT} texts, with at most {MAX_BATCH_LENGTH} characters in total."
    )
    detect: bool = False

    @field_validator("texts")
    @classmethod
    def validate_texts(cls, texts: list[str]) -> list[str]:
        if len(texts) > MAX_BATCH_TEXT_COUNT:
            raise TooManyTextsError(f"texts has {len(texts)} items; the limit is {MAX_BATCH_TEXT_COUNT}")
        _validate_length("".join(texts), "texts", MAX_BATCH_LENGTH)
        return texts


class Translation(CamelCaseModel):
    translated_text: str
    glossary_id: str | None = None


class TranslateResponse(Translation):
    detected_lang: str | None


class BatchTranslateResponse(CamelCaseModel):
    source: str
    target: str
    translations: list[Translation]


class LiveHandshake(CamelCaseModel):
    install_id: UUID


class LiveEnvelope(CamelCaseModel):
    """The field of a live message that its reply repeats. The other fields form a `TranslateRequest`."""

    sequence_number: int


class LiveTranslation(LiveEnvelope):
    translated_text: str


class LiveError(CamelCaseModel):
    sequence_number: int | None
    """None if the error concerns the connection, which then closes."""
    code: str
    message: str


class LanguagesResponse(CamelCaseModel):
    sources: list[str]
    targets: list[str]


def _validate_length(text: str, field_name: str, max_length: int) -> None:
    if len(text) > max_length:
        raise TextTooLongError(f"{field_name} has {len(text)} characters; the limit is {max_length}")
    if not normalize_text(text).strip():
        raise BlankTextError(f"{field_name} is blank")
