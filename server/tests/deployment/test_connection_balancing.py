import asyncio

import httpx2
from starlette.responses import Response

from faunaday.core.connection_balancing import ConnectionBalancingMiddleware


async def count_closed_connections(*, request_count, max_active_requests):
    """Send request_count requests, none of which is answered until all have arrived."""
    barrier = asyncio.Barrier(request_count)

    async def send_response(scope, receive, send):
        await barrier.wait()
        await Response()(scope, receive, send)

    transport = httpx2.ASGITransport(
        ConnectionBalancingMiddleware(send_response, max_active_requests)
    )
    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as http_client:
        responses = await asyncio.gather(*(http_client.get("/") for _ in range(request_count)))
    return sum(response.headers.get("Connection") == "close" for response in responses)


def test_connections_stay_open_up_to_the_limit():
    assert asyncio.run(count_closed_connections(request_count=3, max_active_requests=3)) == 0


def test_only_connections_beyond_the_limit_are_closed():
    assert asyncio.run(count_closed_connections(request_count=5, max_active_requests=3)) == 2
