from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from teamwright.errors import ApiError, ErrorBody
from teamwright.pages import is_page_request, render_invalid_link_page
from teamwright.validation import convert_validation_errors

UNREADABLE_REQUEST = ErrorBody(code="bad_request", message="That request couldn't be read.")
FRAMEWORK_ERRORS = {
    404: ErrorBody(code="not_found", message="There is nothing at this address."),
    405: ErrorBody(code="method_not_allowed", message="That action isn't available here."),
}


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        if is_page_request(request):
            return render_invalid_link_page(request)
        # FastAPI prefixes each location with the request part: "body", "query" or "path".
        details = [{**detail, "loc": detail["loc"][1:]} for detail in error.errors()]
        return create_error_response(convert_validation_errors(details))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception raised while it reads the body.
        if isinstance(error.__cause__, ApiError):
            return create_error_response(error.__cause__)
        body = FRAMEWORK_ERRORS.get(error.status_code, UNREADABLE_REQUEST)
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)
