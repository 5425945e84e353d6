from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, exists, select

from teamwright.applications.models import Application, Invitation
from teamwright.applications.schemas import ApplicationSummary, RoleViewerState
from teamwright.collaborations.models import Collaboration, Role
from teamwright.context import Transaction
from teamwright.members.models import Member

# Applying after an invitation answers it, and so does dismissing it.
IS_UNANSWERED = and_(
    Invitation.dismissed_at.is_(None),
    ~exists().where(
        Application.role_id == Invitation.role_id,
        Application.member_id == Invitation.member_id,
        Application.created_at >= Invitation.created_at,
    ),
)


async def load_viewer_state(
    db: Transaction, viewer: Member, collaboration: Collaboration
) -> defaultdict[UUID, RoleViewerState]:
    """Return the viewer's state by role id. Any role of `collaboration` is a valid key."""
    states: defaultdict[UUID, RoleViewerState] = defaultdict(RoleViewerState)
    latest_applications = await db.scalars(
        select(Application)
        .where(Application.collaboration_id == collaboration.id, Application.member_id == viewer.id)
        .distinct(Application.role_id)
        .order_by(Application.role_id, Application.created_at.desc())
    )
    for application in latest_applications:
        states[application.role_id].application = ApplicationSummary.model_validate(application)
    invited_role_ids = await db.scalars(
        select(Invitation.role_id)
        .join(Role)
        .where(
            Role.collaboration_id == collaboration.id,
            Invitation.member_id == viewer.id,
            IS_UNANSWERED,
        )
    )
    for role_id in invited_role_ids:
        states[role_id].is_invited = True
    return states
