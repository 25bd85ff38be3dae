from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select, update

from portone.accounts.models import Role, SessionModel, UserModel
from portone.core.database import Transaction
from portone.core.errors import UnauthenticatedError
from portone.core.sql import NOW

SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_SESSION = (
    select(SessionModel.expires_at, UserModel.id, UserModel.role)
    .join_from(SessionModel, UserModel)
    .where(SessionModel.id == bindparam("session_id"), SessionModel.expires_at > NOW)
)


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    session_id: UUID
    role: Role | None


@dataclass(frozen=True, slots=True)
class Context(Transaction):
    """The transaction of an authenticated request."""

    caller: Caller


class InvalidSessionError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("invalid_session", "Your session has ended. Sign in again.")


async def create_session(transaction: Transaction, user_id: UUID) -> UUID:
    session_id = uuid4()
    await transaction.execute(
        insert(SessionModel).values(id=session_id, user_id=user_id, expires_at=transaction.now + SESSION_LIFETIME)
    )
    return session_id


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), "HS256")


def encode_session_token(session_id: UUID, secret: SecretStr) -> str:
    """Sign a token with no expiry claim: the session row decides, so that it can be renewed and revoked."""
    return jwt.encode({"sid": str(session_id)}, load_signing_key(secret))


@lru_cache(maxsize=10_000)
def decode_session_token(token: str, secret: SecretStr) -> UUID:
    """Return the session ID. Only the signature check is cached; every request still reads its session row."""
    try:
        claims = jwt.decode(token, load_signing_key(secret), options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return UUID(claims["sid"])


async def authenticate_session(transaction: Transaction, session_id: UUID) -> Caller:
    session = await transaction.fetch_optional(SELECT_SESSION, {"session_id": session_id, "now": transaction.now})
    if session is None:
        raise InvalidSessionError
    expires_at = transaction.now + SESSION_LIFETIME
    if expires_at - session.expires_at >= RENEWAL_INTERVAL:
        await transaction.execute(
            update(SessionModel).where(SessionModel.id == session_id).values(expires_at=expires_at)
        )
    return Caller(session.id, session_id, Role(session.role) if session.role else None)


async def delete_expired_sessions(transaction: Transaction) -> None:
    await transaction.execute(delete(SessionModel).where(SessionModel.expires_at <= transaction.now))
