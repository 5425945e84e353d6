"""The HTTP handling that both verifiers share."""

from typing import Any, TypeVar

import httpx
from pydantic import ValidationError

from teamwright.schemas import Schema
from teamwright.stores import StoreUnavailableError

# The iOS bundle id and the Android package name.
APP_ID = "app.teamwright"

Body = TypeVar("Body", bound=Schema)


async def send_request(
    client: httpx.AsyncClient, method: str, url: str, **options: Any
) -> httpx.Response:
    try:
        return await client.request(method, url, **options)
    except httpx.HTTPError as error:
        raise StoreUnavailableError(type(error).__name__) from error


def check_success(response: httpx.Response) -> None:
    """Any other status, refused credentials included, says nothing about the subscription."""
    if not response.is_success:
        raise StoreUnavailableError(f"HTTP {response.status_code}")


def parse_body(response: httpx.Response, schema: type[Body]) -> Body:
    check_success(response)
    try:
        return schema.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"The response is not a valid {schema.__name__}") from error
