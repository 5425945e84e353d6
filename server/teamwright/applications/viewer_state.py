from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select

from teamwright.applications.models import Application, Invitation
from teamwright.applications.schemas import RoleViewerState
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
IS_INVITED = exists().where(
    Invitation.role_id == Role.id, Invitation.member_id == bindparam("viewer_id"), IS_UNANSWERED
)
ROLE_STATES = (
    select(Role.id, Application, IS_INVITED.correlate(Role))
    .select_from(Role)
    .outerjoin(
        Application,
        (Application.role_id == Role.id) & (Application.member_id == bindparam("viewer_id")),
    )
    .where(Role.collaboration_id == bindparam("collaboration_id"))
    .distinct(Role.id)
    .order_by(Role.id, Application.created_at.desc())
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
    for role_id, application, is_invited in await db.execute(ROLE_STATES, parameters):
        states[role_id] = RoleViewerState(application=application, is_invited=is_invited)
    return states
