import json
import re

import httpx2

from sahra.core.logging import redact_sensitive_values

SHARE_TOKEN = "A" * 22


def test_addresses_and_row_values_are_redacted_from_exceptions():
    event = {"exception": "to <nadia@example.com> failed\nDETAIL: Key (name)=(Nadia) exists"}

    redacted = redact_sensitive_values(None, "error", event)

    assert redacted == {"exception": "to <[redacted]> failed\nDETAIL:[redacted]"}


async def test_production_sign_in_over_smtp_logs_no_code_token_or_address(
    server_processes, smtp_server, connect_socket
):
    process = server_processes[0]
    async with httpx2.AsyncClient(base_url=process.url, trust_env=False, timeout=30) as client:
        await client.post("/auth/email", json={"email": "nadia@example.com"})
        code = re.search(r"\b[0-9]{6}\b", smtp_server.messages[0]["Subject"]).group()
        profile = {"displayName": "Nadia", "birthDate": "1994-03-14"}
        response = await client.post(
            "/auth/verify", json={"email": "nadia@example.com", "code": code, **profile}
        )
        token = response.json()["token"]
        await client.get(f"/plans/{SHARE_TOKEN}")
        await connect_socket(process.url, token)

    entries = [json.loads(line) for line in process.log_path.read_text().splitlines()]
    log_text = json.dumps([{**entry, "timestamp": None} for entry in entries])
    assert '"route": "/auth/verify"' in log_text
    for value in ("nadia@example.com", code, token, SHARE_TOKEN, "127.0.0.1"):
        assert value not in log_text
