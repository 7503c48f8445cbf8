"""Production server processes and an SMTP server on the loopback interface, for tests."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import Sequence
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path
from typing import Any

import httpx2
from aiosmtpd.smtp import SMTP, Envelope

from dev.settings import DEVELOPMENT_SECRET_KEY, SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class LocalSmtpServer:
    """Keeps the messages that it receives. After `stop`, `start` reuses the port."""

    def __init__(self, **smtp_options: Any) -> None:
        self.port = 0
        self.messages: list[Message] = []
        self._smtp_options = smtp_options

    async def start(self) -> None:
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **self._smtp_options), LOOPBACK_HOST, self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self) -> None:
        self._server.close()

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"


class ServerProcess:
    """Runs `python -m <module>`. After `kill`, `start` reuses the port."""

    def __init__(
        self, database_url: str, smtp_port: int, log_path: Path, module: str = "sahra"
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.log_path = log_path
        self._command: Sequence[str] = [sys.executable, "-m", module, "--port", str(self.port)]
        self._process: asyncio.subprocess.Process | None = None
        self._environment = {
            **{name: value for name, value in os.environ.items() if not name.startswith("SMTP_")},
            "DATABASE_URL": database_url,
            "SECRET_KEY": DEVELOPMENT_SECRET_KEY,
            "PUBLIC_URL": self.url,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_FROM": "Sahra <hello@example.com>",
        }

    @property
    def pid(self) -> int:
        assert self._process, "the process was never started"
        return self._process.pid

    async def start(self) -> None:
        """Start the process, and return once /health answers."""
        with self.log_path.open("a") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        async with (
            asyncio.timeout(STARTUP_TIMEOUT_SECONDS),
            httpx2.AsyncClient(trust_env=False, timeout=None) as client,
        ):
            while self._process.returncode is None:
                try:
                    await client.get(f"{self.url}/health")
                    return
                except httpx2.ConnectError:
                    await asyncio.sleep(0.1)
        raise RuntimeError(f"server exited at startup:\n{self.log_path.read_text()}")

    async def kill(self) -> None:
        if self._process and self._process.returncode is None:
            self._process.kill()
            await self._process.wait()
