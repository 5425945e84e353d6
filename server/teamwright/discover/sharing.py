from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from teamwright.collaborations.sharing import SHARE_PATH
from teamwright.pages import render_page

router = APIRouter()


@router.get(SHARE_PATH, response_class=HTMLResponse)
async def render_share_page(collaboration_id: UUID) -> HTMLResponse:
    """A page that opens the app. It reads no data, so it reveals nothing to a non-member."""
    return render_page("collaboration.html", 200, collaboration_id=collaboration_id)
