"""FastAPI dependencies that several features use."""

from collections.abc import Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from lisan.errors import InvalidInstallIdError
from lisan.rate_limiter import RateLimiter
from lisan.resources import Resources

_install_id_header = APIKeyHeader(
    name="X-Install-Id",
    scheme_name="InstallId",
    description="The random UUID of the app installation.",
    auto_error=False,
)


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


def open_session(resources: ResourcesDep) -> Iterator[Session]:
    with Session(resources.database) as session:
        yield session


SessionDep = Annotated[Session, Depends(open_session)]


async def check_client(
    connection: HTTPConnection, header_value: Annotated[str | None, Depends(_install_id_header)]
) -> None:
    """Require an install ID, and count the request against the rate limits."""
    try:
        install_id = UUID(header_value or "")
    except ValueError:
        raise InvalidInstallIdError("the X-Install-Id header must hold a UUID") from None
    await check_rate_limits(connection, install_id)


async def check_rate_limits(connection: HTTPConnection, install_id: UUID) -> None:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    await rate_limiter.check_request(install_id, connection.client.host if connection.client else "")
