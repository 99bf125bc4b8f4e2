import asyncio
import uuid
from contextlib import aclosing, suppress

import httpx
import pytest

from lisan.errors import RateLimitedError
from lisan.rate_limiter import RateLimiter

pytestmark = pytest.mark.usefixtures("long_redis_timeout")

FIRST_ID = "11111111-1111-4111-8111-11111111111a"
SECOND_ID = "22222222-2222-4222-8222-22222222222b"


def get_statuses(client, *install_ids):
    return [client.get("/languages", headers={"X-Install-Id": install_id}).status_code for install_id in install_ids]


async def count_allowed_requests(settings, addresses):
    """Check one request of the same install from each address, with a new limiter."""
    allowed_count = 0
    async with aclosing(RateLimiter(settings)) as rate_limiter:
        for address in addresses:
            with suppress(RateLimitedError):
                await rate_limiter.check_request(uuid.UUID(FIRST_ID), address)
                allowed_count += 1
    return allowed_count


@pytest.mark.parametrize("path", ["/languages", "/rates", "/packs", f"/packs/tr-en/{'0' * 64}.zip"])
def test_route_requires_a_uuid_as_the_install_id(client, path):
    response = client.get(path, headers={"X-Install-Id": "my-phone"})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_install_id")


def test_request_over_the_limit_gets_429_with_retry_after(create_client):
    client = create_client(install_requests_per_minute=1)
    client.get("/languages")

    response = client.get("/languages")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_each_install_has_its_own_limit(create_client):
    client = create_client(install_requests_per_minute=2)

    assert get_statuses(client, FIRST_ID, FIRST_ID, FIRST_ID, SECOND_ID) == [200, 200, 429, 200]


def test_spellings_of_an_install_id_share_its_limit(create_client):
    client = create_client(install_requests_per_minute=1)

    assert get_statuses(client, FIRST_ID, FIRST_ID.upper()) == [200, 429]


def test_installs_at_one_address_share_its_limit(create_client):
    client = create_client(address_requests_per_minute=1)

    assert get_statuses(client, FIRST_ID, SECOND_ID) == [200, 429]


def test_refused_install_does_not_use_up_the_limit_of_its_address(create_client):
    client = create_client(install_requests_per_minute=1, address_requests_per_minute=2)

    assert get_statuses(client, FIRST_ID, FIRST_ID, FIRST_ID, SECOND_ID) == [200, 429, 429, 200]


def test_api_instances_share_a_limit(create_client):
    clients = [create_client(install_requests_per_minute=1) for _ in range(2)]

    assert [client.get("/languages").status_code for client in clients] == [200, 429]


def test_health_has_no_limit(create_client):
    client = create_client(install_requests_per_minute=1, address_requests_per_minute=1)

    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_counters_expire_within_a_minute(client, resources):
    client.get("/languages")

    keys = resources.redis.keys(f"{resources.settings.redis_prefix}:*")

    assert [0 < resources.redis.ttl(key) <= 60 for key in keys] == [True, True]


@pytest.mark.parametrize(
    ("addresses", "expected_count"),
    [
        (["192.0.2.1", "192.0.2.2"], 2),
        (["192.0.2.1", "::ffff:192.0.2.1"], 1),
        (["::ffff:192.0.2.1", "::ffff:192.0.2.2"], 2),
        (["2001:db8:0:1::1", "2001:db8:0:1::2"], 1),
        (["2001:db8:0:1::1", "2001:db8:0:2::1"], 2),
    ],
)
def test_address_limit_applies_to_one_subscriber(settings, addresses, expected_count):
    settings.address_requests_per_minute = 1

    assert asyncio.run(count_allowed_requests(settings, addresses)) == expected_count


def test_reservations_of_two_limiters_stay_within_the_limit(settings):
    settings.install_requests_per_minute = 800

    # The first limiter reserves 8 requests and uses 3.
    counts = [asyncio.run(count_allowed_requests(settings, ["192.0.2.1"] * count)) for count in (3, 800)]

    assert counts == [3, 792]


def test_address_limit_uses_the_address_that_a_trusted_proxy_forwards(start_api, wait_until):
    api = start_api(ADDRESS_REQUESTS_PER_MINUTE="1")

    def get_status(address):
        headers = {"X-Install-Id": FIRST_ID, "X-Forwarded-For": address}
        return httpx.get(f"http://{api.address}/languages", headers=headers, timeout=60).status_code

    wait_until(lambda: get_status("192.0.2.1") == 429)

    assert get_status("192.0.2.2") == 200
