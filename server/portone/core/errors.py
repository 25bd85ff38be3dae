from typing import ClassVar


class DomainError(Exception):
    """A refusal. `code` is for programs, `message` is shown to the user, and `field` names the input at fault."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.field = field


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    """The resource does not exist or belongs to another user; the response does not tell which."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"This {resource_name} is not available.")


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503


class StorageFullError(DomainError):
    status_code = 507
