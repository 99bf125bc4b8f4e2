"""Request limits for each install ID and each client address, counted in Redis so that all processes share them."""

import asyncio
import ipaddress
import logging
import math
import time
from uuid import UUID

from cachetools import TTLCache
from limits import RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import BlockingConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from lisan.errors import RateLimitedError
from lisan.settings import Settings

MAX_RESERVATION_SIZE = 8
MAX_RESERVATION_COUNT = 10_000
REDIS_TIMEOUT_SECONDS = 0.25
# After a Redis failure requests pass unchecked for this long, so that they do not each wait for the timeout.
SUSPENSION_SECONDS = 5
# A subscriber is assigned a whole /64 network, and can use any address in it.
IPV6_PREFIX_LENGTH = 64

logger = logging.getLogger(__name__)


class _SharedLimit:
    """One limit in Redis. A process reserves several requests at once, so most of a burst needs no round trip."""

    def __init__(self, storage: RedisStorage, name: str, requests_per_minute: int) -> None:
        self._strategy = FixedWindowRateLimiter(storage)
        self._limit = RateLimitItemPerMinute(requests_per_minute, namespace=name)
        # A reservation that goes unused costs the client at most 1% of its limit.
        self._reservation_size = max(1, min(MAX_RESERVATION_SIZE, requests_per_minute // 100))
        self._reserved_counts: TTLCache[str, int] = TTLCache(MAX_RESERVATION_COUNT, ttl=self._limit.get_expiry())

    async def count_request(self, identifier: str) -> None:
        reserved_count = self._reserved_counts.get(identifier, 0)
        if reserved_count == 0:
            await self._reserve_requests(identifier)
            # Concurrent requests may have made their own reservations in the meantime.
            reserved_count = self._reserved_counts.get(identifier, 0) + self._reservation_size
        self._reserved_counts[identifier] = reserved_count - 1

    async def _reserve_requests(self, identifier: str) -> None:
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            if await self._strategy.hit(self._limit, identifier, cost=self._reservation_size):
                return
            window = await self._strategy.get_window_stats(self._limit, identifier)
        raise RateLimitedError(
            f"the limit is {self._limit.amount} requests a minute for each {self._limit.namespace}",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )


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
        self._install_limit = _SharedLimit(storage, "install", settings.install_requests_per_minute)
        self._address_limit = _SharedLimit(storage, "address", settings.address_requests_per_minute)
        self._suspended_until = 0.0

    async def check_request(self, install_id: UUID, client_address: str) -> None:
        """Count one request, and raise `RateLimitedError` if it is over a limit. Without Redis, allow it."""
        if time.monotonic() < self._suspended_until:
            return
        try:
            # In this order, one flooding install does not use up the limit of others at its address.
            await self._install_limit.count_request(str(install_id))
            await self._address_limit.count_request(_get_network(client_address))
        except (RedisError, TimeoutError) as error:
            self._suspended_until = time.monotonic() + SUSPENSION_SECONDS
            logger.warning("Rate limits are suspended for %s s: Redis failed with %r", SUSPENSION_SECONDS, error)

    async def aclose(self) -> None:
        await self._pool.aclose()


def _get_network(client_address: str) -> str:
    """Return the network of an IPv6 address. Any other address stands for itself."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
