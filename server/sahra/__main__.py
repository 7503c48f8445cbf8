"""`python -m sahra`: runs sahra.main:app under uvicorn with the production options."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from sahra.core.logging import configure_logging
from sahra.core.settings import Settings
from sahra.core.uvicorn_options import UVICORN_OPTIONS


def check_settings() -> None:
    """Exit with one line for each bad setting, before any worker process starts."""
    try:
        Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{str(failure['loc'][0]).upper()}: {failure['msg']}"
                for failure in error.errors()
                if failure["type"] != "default_factory_not_called"
            )
        )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m sahra")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1)
    arguments = parser.parse_args()
    check_settings()
    configure_logging()
    uvicorn.run("sahra.main:app", **vars(arguments), log_config=None, **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
