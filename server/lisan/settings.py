"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, EmailStr, HttpUrl, PositiveInt, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from lisan.engine.catalog import CATALOG


class SmtpSettings(BaseModel):
    """The SMTP server and the addresses for mail to the operator: SMTP_HOST, SMTP_PORT and so on."""

    host: str
    port: PositiveInt = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr
    recipient: EmailStr


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter="_", env_nested_max_split=1, hide_input_in_errors=True
    )

    database_url: PostgresDsn
    redis_url: RedisDsn
    redis_prefix: str = "lisan"
    data_directory: Path
    """Holds the installed models and the packs. API processes and workers must share it."""

    model_source: str = CATALOG.base_url
    """A base URL, or a directory with the same layout."""
    model_cache_size: PositiveInt = 8
    """The number of translation directions that one process keeps in memory."""
    translation_thread_count: PositiveInt = 2
    """The threads of one process for short texts, and again for long ones. Each core has its own process."""

    ocr_thread_count: PositiveInt = 1
    """The number of images that one process recognizes at a time."""
    tessdata_prefix: Path | None = None
    """The directory of Tesseract's language data, if it is not the system's."""

    rates_feed_url: HttpUrl
    """The base address of a feed in the format of Frankfurter v2, without `/v2/rates`."""
    rates_feed_key: SecretStr | None = None
    """Sent to the feed as a bearer token."""
    smtp: SmtpSettings | None = None

    install_requests_per_minute: PositiveInt = 1_200
    address_requests_per_minute: PositiveInt = 12_000
    """Hotels and mobile carriers put many phones behind one address."""
