"""The web link to a collaboration."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from teamwright.config import Settings
from teamwright.pages import render_page

SHARE_PATH = "/share/collaborations/{collaboration_id}"

router = APIRouter()


def get_share_url(settings: Settings, collaboration_id: UUID) -> str:
    base_url = str(settings.public_url).removesuffix("/")
    return base_url + SHARE_PATH.format(collaboration_id=collaboration_id)


@router.get(SHARE_PATH, response_class=HTMLResponse)
async def render_share_page(collaboration_id: UUID) -> HTMLResponse:
    """A page that opens the app. It reads no data, so it reveals nothing to a non-member."""
    return render_page("collaboration.html", 200, collaboration_id=collaboration_id)
