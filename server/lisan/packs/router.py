"""`GET /packs`, and the download of an archive."""

from http import HTTPStatus
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path
from fastapi.responses import FileResponse
from pydantic import Field
from starlette.types import Message, Receive, Scope, Send

from lisan.dependencies import ResourcesDep, SessionDep
from lisan.packs.errors import InvalidRangeError, PackNotFoundError
from lisan.packs.service import list_downloadable_packs
from lisan.schemas import CamelCaseModel

ARCHIVE_ROUTE = "/packs/{lang_pair}/{sha256}.zip"
ARCHIVE_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["packs"])


class PackResponse(CamelCaseModel):
    lang_pair: str = Field(examples=["tr-de"])
    version: int = Field(description="Increases when the content changes.")
    size_bytes: int = Field(description="The size of the archive.")
    installed_size_bytes: int = Field(description="The total size of the extracted files.")
    url: str = Field(description="The archive's path, relative to the API's base address. It changes with the content.")
    sha256: str = Field(description="The hash of the archive. In double quotes, it is also its ETag.")
    required_lang_pair: str | None = Field(description="The pack that must be installed with this one.")
    format_version: int


class ArchiveResponse(FileResponse):
    """A `FileResponse` that reports a bad Range header in the API's error shape instead of plain text."""

    chunk_size = 256 * 1024

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_unless_error(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] >= HTTPStatus.BAD_REQUEST:
                raise InvalidRangeError(int(self.headers["Content-Length"]))
            await send(message)

        await super().__call__(scope, receive, send_unless_error)


@router.get("/packs")
def list_packs(session: SessionDep, resources: ResourcesDep) -> list[PackResponse]:
    """List the offline packs that can be downloaded."""
    return [
        PackResponse(
            lang_pair=pack.lang_pair,
            version=pack.version,
            size_bytes=pack.size_bytes,
            installed_size_bytes=pack.installed_size_bytes,
            url=ARCHIVE_ROUTE.format(lang_pair=pack.lang_pair, sha256=pack.sha256),
            sha256=pack.sha256,
            required_lang_pair=pack.required_lang_pair,
            format_version=pack.format_version,
        )
        for pack in list_downloadable_packs(session, resources.pack_store)
    ]


@router.get(
    ARCHIVE_ROUTE,
    response_class=ArchiveResponse,
    responses={
        200: {"description": "The whole archive.", "content": {ARCHIVE_MEDIA_TYPE: {}}},
        206: {"description": "The requested range.", "content": {ARCHIVE_MEDIA_TYPE: {}, "multipart/byteranges": {}}},
    },
)
async def download_pack(
    lang_pair: Annotated[str, Path(pattern="^tr-[A-Za-z-]{2,16}$")],
    sha256: Annotated[str, Path(pattern="^[0-9a-f]{64}$")],
    resources: ResourcesDep,
) -> ArchiveResponse:
    """Download the archive at a pack's `url`. Supports the Range and If-Range headers."""
    path = resources.pack_store.get_archive_path(lang_pair, sha256)
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError:
        raise PackNotFoundError(f"{lang_pair} has no archive with this hash; GET /packs has the current url") from None
    return ArchiveResponse(
        path, headers={"ETag": f'"{sha256}"'}, media_type=ARCHIVE_MEDIA_TYPE, stat_result=stat_result
    )
