"""`python -m sahra`: runs sahra.main:app under uvicorn with the production options."""

import argparse

import uvicorn

from sahra.core.logging import configure_logging
from sahra.core.uvicorn_options import UVICORN_OPTIONS

if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m sahra")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1)
    configure_logging()
    uvicorn.run("sahra.main:app", **vars(parser.parse_args()), log_config=None, **UVICORN_OPTIONS)
