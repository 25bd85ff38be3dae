"""The dependencies through which a route gets its caller and its transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from portone.accounts.models import Role
from portone.accounts.sessions import Caller, Context, InvalidSessionError, authenticate_session, decode_session_token
from portone.core.errors import ForbiddenError
from portone.core.runtime import Runtime, get_runtime

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class ContextProvider:
    """Opens the request's transaction and admits a caller whose role is one of `roles`."""

    def __init__(self, *roles: Role | None) -> None:
        self._roles = roles

    async def __call__(self, request: Request, credentials: Credentials) -> AsyncIterator[Context]:
        runtime: Runtime = await get_runtime(request)
        if credentials is None:
            raise InvalidSessionError
        session_id = decode_session_token(credentials.credentials, runtime.settings.session_secret)
        async with runtime.begin_read() if request.method == "GET" else runtime.begin_transaction() as transaction:
            caller = await authenticate_session(transaction, session_id)
            if caller.role not in self._roles:
                raise ForbiddenError("wrong_role", "Your account cannot do this.")
            yield Context(transaction.connection, transaction.now, caller)


provide_member_context = ContextProvider(Role.ADMIN, Role.SUPPLIER)


async def get_caller(request: Request, credentials: Credentials) -> Caller:
    """Authenticate and return the connection to the pool, for a route that then does slow work."""
    callers = [context.caller async for context in provide_member_context(request, credentials)]
    return callers[0]


# With scope="function" the commit precedes the response, so a failed commit is never reported as a success.
AccountContext = Annotated[Context, Depends(ContextProvider(Role.ADMIN, Role.SUPPLIER, None), scope="function")]
MemberContext = Annotated[Context, Depends(provide_member_context, scope="function")]
AdminContext = Annotated[Context, Depends(ContextProvider(Role.ADMIN), scope="function")]
SupplierContext = Annotated[Context, Depends(ContextProvider(Role.SUPPLIER), scope="function")]
MemberCaller = Annotated[Caller, Depends(get_caller)]
