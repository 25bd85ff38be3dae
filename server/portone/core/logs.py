import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging(level: int = logging.INFO) -> None:
    """Write Portone's and the libraries' logs to standard output, as one JSON object per line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_chain),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors))
    logging.basicConfig(handlers=[handler], level=max(level, logging.WARNING), force=True)
    logging.captureWarnings(True)


def format_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe an exception and its causes without their messages, in which PostgreSQL and Pydantic quote user data."""
    chain: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        details = {name: getattr(error, name, None) for name in ("errno", "sqlstate", "constraint_name", "statement")}
        chain.append(
            {
                "type": type(error).__name__,
                **{name: value for name, value in details.items() if value is not None},
                "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__
    return chain
