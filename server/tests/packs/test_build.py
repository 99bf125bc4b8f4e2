import hashlib
import json
import shutil
from zipfile import ZipFile

import pytest

from lisan.packs.content import list_pack_models
from lisan.packs.service import build_pack
from lisan.packs.store import create_archive


@pytest.fixture(autouse=True)
def stub_models(install_stub_models):
    install_stub_models("en")
    install_stub_models("de")


def build_and_extract(resources, language):
    pack = build_pack(resources, language)
    with ZipFile(resources.pack_store.get_archive_path(pack.lang_pair, pack.sha256)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def test_base_pack_holds_the_turkish_models_and_text_data(resources):
    assert list(build_and_extract(resources, "en")) == [
        "MPL-2.0.txt",
        "NOTICE.txt",
        "en-tr/encoder.onnx",
        "manifest.json",
        "tr-en/encoder.onnx",
        "turkish_diacritics.LICENSE",
        "turkish_diacritics.json",
    ]


def test_other_pack_holds_its_two_english_directions(resources):
    assert list(build_and_extract(resources, "de")) == [
        "MPL-2.0.txt",
        "NOTICE.txt",
        "de-en/encoder.onnx",
        "en-de/encoder.onnx",
        "manifest.json",
    ]


@pytest.mark.parametrize(
    ("language", "expected_fields"),
    [
        ("en", {"formatVersion": 1, "langPair": "tr-en", "requiredLangPair": None, "directions": ["tr-en", "en-tr"]}),
        ("de", {"langPair": "tr-de", "requiredLangPair": "tr-en", "directions": ["de-en", "en-de"]}),
    ],
)
def test_manifest_describes_the_pack(resources, language, expected_fields):
    manifest = json.loads(build_and_extract(resources, language)["manifest.json"])

    assert {name: manifest[name] for name in expected_fields} == expected_fields


def test_manifest_lists_the_size_and_hash_of_a_file(resources):
    manifest = json.loads(build_and_extract(resources, "de")["manifest.json"])

    assert manifest["files"]["de-en/encoder.onnx"] == {"sizeBytes": 7, "sha256": hashlib.sha256(b"weights").hexdigest()}


def test_archive_does_not_depend_on_the_clock_or_the_file_order(monkeypatch):
    first_archive = create_archive({"a": b"1", "b": b"2"})
    monkeypatch.setattr("time.time", lambda: 2_000_000_000)

    assert create_archive({"b": b"2", "a": b"1"}) == first_archive


def test_version_stays_while_the_content_is_the_same(resources):
    build_pack(resources, "de")

    assert build_pack(resources, "de").version == 1


def test_version_increases_when_the_content_changes(resources, install_stub_models):
    build_pack(resources, "de")
    install_stub_models("de", b"retrained")

    assert build_pack(resources, "de").version == 2


def test_lost_archive_is_restored_with_the_same_version(resources, monkeypatch):
    build_pack(resources, "de")
    shutil.rmtree(resources.pack_store.directory)
    monkeypatch.setattr("lisan.packs.store.COMPRESSION_LEVEL", 1)

    pack = build_pack(resources, "de")

    assert (pack.version, resources.pack_store.has_archive("tr-de", pack.sha256)) == (1, True)


def test_build_all_builds_each_language_with_both_models(run_command, resources, install_stub_models):
    install_stub_models("fr")
    shutil.rmtree(next(resources.model_store.directory.glob("en-fr*")))

    result = run_command("build-packs", "--all")

    assert [line.split(",")[0] for line in result.stdout.splitlines()] == ["tr-en: version 1", "tr-de: version 1"]


def test_build_all_succeeds_without_any_model(run_command, resources):
    shutil.rmtree(resources.model_store.directory)

    result = run_command("build-packs", "--all")

    assert (result.exit_code, result.stderr.split(",")[0]) == (0, "No pack was built")


def test_build_downloads_no_model(run_command, unused_port):
    result = run_command("build-packs", "fr", model_source=f"http://127.0.0.1:{unused_port}")

    assert result.stderr == "Error: tr-fr: the fr-en model is not installed: run install-models first\n"


def test_failed_build_does_not_stop_the_others(run_command):
    result = run_command("build-packs", "fr", "de")

    assert (result.exit_code, result.stdout) == (1, "tr-de: version 1, 0.0 MB\n")


def test_build_command_needs_no_redis(run_command, unused_port):
    assert run_command("build-packs", "de", redis_url=f"redis://127.0.0.1:{unused_port}").exit_code == 0


def test_build_installs_the_models_of_a_local_directory(run_command, session_resources):
    model_source = session_resources.settings.model_source
    if not all(session_resources.model_source.offers_model(model) for model in list_pack_models("sv")):
        pytest.skip("MODEL_SOURCE is not a directory with the Swedish models")

    assert run_command("build-packs", "sv", model_source=model_source).stdout.startswith("tr-sv: version 1")
