"""The code limits across two production processes that send through a local SMTP server."""

import asyncio
import re
from collections import Counter
from itertools import cycle, islice

import httpx2


async def post_concurrently(processes, path, body, request_count):
    async with httpx2.AsyncClient(timeout=60, trust_env=False) as client:
        return await asyncio.gather(
            *(
                client.post(process.url + path, json=body)
                for process in islice(cycle(processes), request_count)
            )
        )


async def test_one_code_is_sent_and_allows_five_attempts(server_processes, guest, smtp_server):
    await post_concurrently(server_processes, "/auth/email", {"email": guest.email}, 8)
    [message] = smtp_server.messages
    code = re.search(r"[0-9]{6}", message["Subject"]).group()
    wrong_body = {"email": guest.email, "code": "000001" if code == "000000" else "000000"}

    responses = await post_concurrently(server_processes, "/auth/verify", wrong_body, 16)

    refusal_counts = Counter(response.json()["code"] for response in responses)
    assert refusal_counts == {"wrong_code": 4, "too_many_attempts": 12}


async def test_code_from_smtp_creates_one_account(server_processes, smtp_server):
    await post_concurrently(server_processes, "/auth/email", {"email": "nadia@example.com"}, 1)
    body = {
        "email": "nadia@example.com",
        "code": re.search(r"[0-9]{6}", smtp_server.messages[0]["Subject"]).group(),
        "displayName": "Nadia Halabi",
        "birthDate": "1994-03-14",
    }

    responses = await post_concurrently(server_processes, "/auth/verify", body, 6)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 5}
