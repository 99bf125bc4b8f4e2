"""The table of published packs."""

from sqlalchemy.orm import Mapped, mapped_column

from lisan.database import Base


class Pack(Base):
    """The current version of one pack."""

    __tablename__ = "packs"

    lang_pair: Mapped[str] = mapped_column(primary_key=True)
    required_lang_pair: Mapped[str | None]
    version: Mapped[int]
    format_version: Mapped[int]
    size_bytes: Mapped[int]
    installed_size_bytes: Mapped[int]
    sha256: Mapped[str]
    """The hash of the archive."""
    content_sha256: Mapped[str]
    """The hash of the uncompressed content, which does not depend on the version of zlib."""
