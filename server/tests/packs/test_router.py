import hashlib
import io
import shutil
from zipfile import ZipFile

import pytest

from lisan.packs.service import build_pack


@pytest.fixture(autouse=True)
def built_packs(resources, install_stub_models):
    for language in ("zh-Hans", "en"):
        install_stub_models(language)
        build_pack(resources, language)


@pytest.fixture
def pack(client):
    return client.get("/packs").json()[1]


def test_list_names_each_pack_and_its_base(client):
    packs = client.get("/packs").json()

    assert [(pack["langPair"], pack["requiredLangPair"], pack["version"], pack["formatVersion"]) for pack in packs] == [
        ("tr-en", None, 1, 1),
        ("tr-zh-Hans", "tr-en", 1, 1),
    ]


@pytest.mark.parametrize(("lost_pair", "expected_pairs"), [("tr-zh-Hans", ["tr-en"]), ("tr-en", [])])
def test_list_omits_packs_that_need_a_lost_archive(client, resources, lost_pair, expected_pairs):
    shutil.rmtree(resources.pack_store.directory / lost_pair)

    assert [pack["langPair"] for pack in client.get("/packs").json()] == expected_pairs


def test_download_has_the_listed_size_and_hash(client, pack):
    content = client.get(pack["url"]).content

    assert (len(content), hashlib.sha256(content).hexdigest()) == (pack["sizeBytes"], pack["sha256"])


def test_installed_size_is_that_of_the_extracted_files(client, pack):
    archive = ZipFile(io.BytesIO(client.get(pack["url"]).content))

    assert sum(entry.file_size for entry in archive.infolist()) == pack["installedSizeBytes"]


def test_etag_is_the_quoted_hash(client, pack):
    assert client.get(pack["url"]).headers["ETag"] == f'"{pack["sha256"]}"'


def test_range_with_the_current_etag_returns_those_bytes(client, pack):
    response = client.get(pack["url"], headers={"Range": "bytes=100-199", "If-Range": f'"{pack["sha256"]}"'})

    assert (response.status_code, response.content) == (206, client.get(pack["url"]).content[100:200])


def test_last_range_ends_with_the_archive(client, pack):
    response = client.get(pack["url"], headers={"Range": "bytes=100-1048575"})

    assert response.headers["Content-Range"] == f"bytes 100-{pack['sizeBytes'] - 1}/{pack['sizeBytes']}"


def test_range_with_another_etag_returns_the_whole_archive(client, pack):
    response = client.get(pack["url"], headers={"Range": "bytes=100-199", "If-Range": '"outdated"'})

    assert (response.status_code, len(response.content)) == (200, pack["sizeBytes"])


@pytest.mark.parametrize("byte_range", ["bytes=99999999-", "bytes=9-2", "pages=1-2"])
def test_bad_range_is_refused_with_the_archive_size(client, pack, byte_range):
    response = client.get(pack["url"], headers={"Range": byte_range})

    assert (response.status_code, response.json()["code"]) == (416, "invalid_range")
    assert response.headers["Content-Range"] == f"bytes */{pack['sizeBytes']}"


def test_url_of_a_superseded_version_is_not_found(client, pack, resources, install_stub_models):
    install_stub_models("zh-Hans", b"retrained")
    build_pack(resources, "zh-Hans")

    response = client.get(pack["url"])

    assert (response.status_code, response.json()["code"]) == (404, "pack_not_found")


def test_download_refuses_a_parent_directory_as_the_pair(client, pack):
    assert client.get(f"/packs/%2E%2E/{pack['sha256']}.zip").json()["code"] == "invalid_request"
