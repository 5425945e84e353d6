"""Errors that a service raises. The app shows `message` and `fields` to the member."""

from teamwright.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.body = ErrorBody(code=code, message=message, fields=fields)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, max_megabytes: int) -> None:
        super().__init__("too_large", f"That is too large. The limit is {max_megabytes} MB.")


class InvalidInputError(ApiError):
    """`fields` maps a camelCase field path, such as `roles[0].name`, to its message."""

    status_code = 422

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("invalid_input", next(iter(fields.values())), fields)


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internal_error", "Something went wrong on our side. Try again.")


class ServiceUnavailableError(ApiError):
    status_code = 503
