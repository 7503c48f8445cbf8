"""The uvicorn options that every entry point shares."""

from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # The application applies TRUSTED_PROXIES itself; uvicorn would trust any loopback peer.
    "proxy_headers": False,
    "server_header": False,
    "access_log": False,
    # Longer than a load balancer's usual idle timeout of 60 seconds.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
    # Compression doubles the memory of a socket.
    "ws_per_message_deflate": False,
    # Above the 16 KB frame limit, so that the endpoint can answer with an error frame.
    "ws_max_size": 64 * 1024,
}
