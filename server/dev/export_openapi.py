"""`python -m dev.export_openapi`: writes server/openapi.json from the code."""

import json
from typing import Any

from dev.senders import InMemoryEmailSender, InMemoryPushSender
from dev.settings import SERVER_DIRECTORY, create_development_settings
from sahra.app import create_app
from sahra.core.clock import SystemClock

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    """Build the document. The application never connects to its database here."""
    settings = create_development_settings("postgresql:///unused", "http://localhost")
    app = create_app(settings, InMemoryEmailSender(), InMemoryPushSender(), SystemClock())
    return app.openapi()


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
