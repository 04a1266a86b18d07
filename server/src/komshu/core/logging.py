"""JSON logs on standard output. Modules log through the standard `logging`; structlog formats the lines."""

import logging
import sys

import structlog

# Below WARNING these log URLs with query strings, client addresses, or a line per scheduled task.
VERBOSE_LOGGER_NAMES = ("uvicorn", "websockets", "httpx2", "httpcore2", "urllib3", "apscheduler")


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(build_json_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in VERBOSE_LOGGER_NAMES:
        library_logger = logging.getLogger(name)
        library_logger.setLevel(logging.WARNING)
        library_logger.handlers.clear()
        library_logger.propagate = True


def build_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(),
            structlog.contextvars.merge_contextvars,
            structlog.processors.format_exc_info,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )
