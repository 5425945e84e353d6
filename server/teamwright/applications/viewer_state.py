from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select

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
LATEST_APPLICATIONS = (
    select(Application)
    .where(
        Application.collaboration_id == bindparam("collaboration_id"),
        Application.member_id == bindparam("viewer_id"),
    )
    .distinct(Application.role_id)
    .order_by(Application.role_id, Application.created_at.desc())
)
INVITED_ROLE_IDS = (
    select(Invitation.role_id)
    .join(Role)
    .where(
        Role.collaboration_id == bindparam("collaboration_id"),
        Invitation.member_id == bindparam("viewer_id"),
        IS_UNANSWERED,
    )
)


async def load_viewer_state(
    db: Transaction, viewer: Member, collaboration: Collaboration
) -> defaultdict[UUID, RoleViewerState]:
    """Return the viewer's state by role id. Any role of `collaboration` is a valid key."""
    states: defaultdict[UUID, RoleViewerState] = defaultdict(RoleViewerState)
    # An owner can neither apply nor be invited.
    if viewer.id == collaboration.owner_id:
        return states
    parameters = {"collaboration_id": collaboration.id, "viewer_id": viewer.id}
    for application in await db.scalars(LATEST_APPLICATIONS, parameters):
        states[application.role_id].application = ApplicationSummary.model_validate(application)
    for role_id in await db.scalars(INVITED_ROLE_IDS, parameters):
        states[role_id].is_invited = True
    return states
