"""JSON logs on standard output, without tokens, codes or addresses."""

import logging
import re
import sys

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Exception messages from PostgreSQL and SMTP quote row values and recipients.
SENSITIVE_PATTERN = re.compile(
    r"[^\s\"'<>(),=@]{1,64}@[\w-]+(?:\.[\w-]+)+"  # email address
    r"|eyJ[\w-]+\.[\w-]+\.[\w-]+"  # JSON Web Token
    r"|(?<=DETAIL:).*"  # row values in a constraint violation
)


def redact_sensitive_values(
    _logger: WrappedLogger, _method_name: str, event: EventDict
) -> EventDict:
    for key in ("event", "reason", "exception"):
        if key in event:
            event[key] = SENSITIVE_PATTERN.sub("[redacted]", str(event[key]))
    return event


def is_free_of_client_address(record: logging.LogRecord) -> bool:
    """Filter out uvicorn's line for each WebSocket handshake, which names the IP address."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_sensitive_values,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    handler.addFilter(is_free_of_client_address)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers = []
    logging.getLogger("uvicorn").propagate = True
    # uvicorn's access log names IP addresses and share tokens; RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers = []
    logging.getLogger("uvicorn.access").propagate = False
