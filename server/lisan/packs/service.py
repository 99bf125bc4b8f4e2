"""Building and listing of packs."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from lisan.engine.errors import LanguageUnavailableError
from lisan.engine.installer import install_model, is_model_local
from lisan.packs.content import PACK_LANGUAGES, PackContent, collect_pack_content, get_lang_pair, list_pack_models
from lisan.packs.store import PackStore, create_archive
from lisan.packs.tables import Pack
from lisan.resources import Resources


def list_downloadable_packs(session: Session, store: PackStore) -> list[Pack]:
    """Return the recorded packs whose archive exists, and whose base pack's archive exists too."""
    records = session.scalars(select(Pack).order_by(Pack.lang_pair))
    packs = {pack.lang_pair: pack for pack in records if store.has_archive(pack.lang_pair, pack.sha256)}
    return [pack for pack in packs.values() if pack.required_lang_pair is None or pack.required_lang_pair in packs]


def list_buildable_languages(resources: Resources) -> list[str]:
    """Return the languages whose pack can be built without a download, the base pack's first."""
    source, store = resources.model_source, resources.model_store
    return [
        language
        for language in PACK_LANGUAGES
        if all(is_model_local(model, source, store) for model in list_pack_models(language))
    ]


def build_pack(resources: Resources, language: str) -> Pack:
    """Publish the pack between Turkish and `language`, unless the published one has the same content.

    The new archive is written before its record, and the old one is deleted last. A build that is killed at any
    point therefore leaves a record whose archive is complete.
    """
    _install_local_models(resources, language)
    store, lang_pair = resources.pack_store, get_lang_pair(language)
    with store.lock_pack(lang_pair), Session(resources.database, expire_on_commit=False) as session:
        content = collect_pack_content(language, resources.model_store)
        pack = session.get(Pack, lang_pair)
        if pack is None or pack.content_sha256 != content.sha256:
            pack = _publish_pack(session, store, content, version=pack.version + 1 if pack else 1)
        elif not store.has_archive(lang_pair, pack.sha256):
            pack = _publish_pack(session, store, content, version=pack.version)
        store.delete_other_files(lang_pair, pack.sha256)
        return pack


def _publish_pack(session: Session, store: PackStore, content: PackContent, version: int) -> Pack:
    manifest = content.manifest
    archive = create_archive(content.files)
    sha256 = store.write_archive(manifest.lang_pair, archive)
    pack = session.merge(
        Pack(
            lang_pair=manifest.lang_pair,
            required_lang_pair=manifest.required_lang_pair,
            version=version,
            format_version=manifest.format_version,
            size_bytes=len(archive),
            installed_size_bytes=content.size_bytes,
            sha256=sha256,
            content_sha256=content.sha256,
        )
    )
    session.commit()
    return pack


def _install_local_models(resources: Resources, language: str) -> None:
    for model in list_pack_models(language):
        if not is_model_local(model, resources.model_source, resources.model_store):
            raise LanguageUnavailableError(f"the {model.direction} model is not installed: run install-models first")
        install_model(model, resources.model_source, resources.model_store)
