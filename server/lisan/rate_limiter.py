"""Request limits for each install ID and each client address, counted in Redis so that all processes share them."""

import asyncio
import ipaddress
import logging
import math
import time
from uuid import UUID

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import BlockingConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from lisan.errors import RateLimitedError
from lisan.settings import Settings

CHECK_TIMEOUT_SECONDS = 0.25
# After a Redis failure requests pass unchecked for this long, so that they do not each wait for the timeout.
SUSPENSION_SECONDS = 5
# A subscriber is assigned a whole /64 network, and can use any address in it.
IPV6_PREFIX_LENGTH = 64

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        # One retry replaces a pooled connection that a restart of Redis closed.
        self._pool = BlockingConnectionPool.from_url(str(settings.redis_url), retry=Retry(NoBackoff(), retries=1))
        storage = RedisStorage(
            str(settings.redis_url),
            implementation="redispy",
            key_prefix=f"{settings.redis_prefix}:rate_limit",
            connection_pool=self._pool,  # type: ignore[arg-type]  # Documented, but missing from the annotation.
        )
        self._strategy = FixedWindowRateLimiter(storage)
        self._install_limit = RateLimitItemPerMinute(settings.install_requests_per_minute, namespace="install")
        self._address_limit = RateLimitItemPerMinute(settings.address_requests_per_minute, namespace="address")
        self._suspended_until = 0.0

    async def check_request(self, install_id: UUID, client_address: str) -> None:
        """Count one request, and raise `RateLimitedError` if it is over a limit. Without Redis, allow it."""
        if time.monotonic() < self._suspended_until:
            return
        try:
            async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
                # In this order, one flooding install does not use up the limit of others at its address.
                await self._count_request(self._install_limit, str(install_id))
                await self._count_request(self._address_limit, _get_network(client_address))
        except (RedisError, TimeoutError) as error:
            self._suspended_until = time.monotonic() + SUSPENSION_SECONDS
            logger.warning("Rate limits are suspended for %s s: Redis failed with %r", SUSPENSION_SECONDS, error)

    async def aclose(self) -> None:
        await self._pool.aclose()

    async def _count_request(self, limit: RateLimitItem, identifier: str) -> None:
        if await self._strategy.hit(limit, identifier):
            return
        window = await self._strategy.get_window_stats(limit, identifier)
        raise RateLimitedError(
            f"the limit is {limit.amount} requests a minute for each {limit.namespace}",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )


def _get_network(client_address: str) -> str:
    """Return the network of an IPv6 address. Any other address stands for itself."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
