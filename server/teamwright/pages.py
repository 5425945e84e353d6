"""Web pages for the links that members share. They are escaped, and not indexed or cached."""

from fastapi import Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined

TEMPLATES = Environment(
    loader=PackageLoader("teamwright"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
STATIC_FILES = StaticFiles(packages=[("teamwright", "static")])
HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; font-src 'self'; img-src 'self'; style-src 'self'; "
        "frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex, nofollow",
    # A privacy change applies to the next reader.
    "Cache-Control": "no-store",
}


def render_page(template_name: str, status_code: int, **values: object) -> HTMLResponse:
    return HTMLResponse(TEMPLATES.get_template(template_name).render(values), status_code, HEADERS)


def is_page_request(request: Request) -> bool:
    return request.scope["route"].response_class is HTMLResponse


def render_invalid_link_page(request: Request) -> HTMLResponse:
    directory_count = request.scope["route"].path.count("/") - 1
    return render_page(
        "notice.html",
        404,
        root_path="/".join([".."] * directory_count),
        title="Nothing here",
        message="This link is incomplete. Ask the sender to share it again.",
    )
