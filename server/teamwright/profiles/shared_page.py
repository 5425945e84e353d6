"""The Trust Profile as a web page, for a link that a member shares."""

from uuid import UUID

from fastapi.responses import HTMLResponse

from teamwright.context import Transaction
from teamwright.errors import NotFoundError
from teamwright.pages import render_page
from teamwright.pagination import PageRequest
from teamwright.profiles.evidence import list_completed_collaborations
from teamwright.profiles.summary import load_trust_summary
from teamwright.profiles.viewing import load_profile_view
from teamwright.trust.history import DailyScore

# The template's viewBox is this high, and one unit wide per day.
GRAPH_HEIGHT = 100


def format_graph_points(history: list[DailyScore]) -> str:
    """Return the `points` attribute of a polyline, on an axis that starts at zero."""
    top_score = max(1, *(day.score for day in history))
    return " ".join(
        f"{index},{GRAPH_HEIGHT * (1 - day.score / top_score):.1f}"
        for index, day in enumerate(history)
    )


async def render_profile_page(db: Transaction, member_id: UUID) -> HTMLResponse:
    try:
        view = await load_profile_view(db, member_id, viewer=None)
    except NotFoundError as error:
        return render_page("notice.html", 404, title="Nothing here", message=error.body.message)
    if view.profile.is_deleted:
        title = view.profile.display_name
        return render_page("notice.html", 200, title=title, message="This account was deleted.")
    trust = await load_trust_summary(db, view.profile)
    collaborations = await list_completed_collaborations(db, view, PageRequest())
    return render_page(
        "profile.html",
        200,
        member=view.profile,
        trust=trust,
        collaborations=collaborations.items,
        graph_points=format_graph_points(trust.history),
    )
