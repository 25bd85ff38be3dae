"""Classifies and logs the unexpected errors of requests, sockets and sweeps."""

import asyncpg
import structlog
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

logger = structlog.get_logger()

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def is_transient(error: Exception) -> bool:
    """Return whether `error` is an overload or a lost database connection, which a retry can overcome."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    if isinstance(error, asyncpg.PostgresError):
        return error.sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    if isinstance(error, OSError):
        # An error that names a file comes from the storage, not from a socket.
        return error.filename is None
    return isinstance(error, PoolTimeoutError | asyncpg.InterfaceError | asyncpg.InternalClientError)


def log_failure(event: str, error: Exception) -> None:
    if is_transient(error):
        logger.warning(event, error_type=type(error).__name__)
    else:
        logger.error(event, exc_info=error)
