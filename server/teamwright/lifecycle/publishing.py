"""What a collaboration and its owner's plan must satisfy for it to be published."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration, Role
from teamwright.context import Transaction
from teamwright.errors import InvalidInputError
from teamwright.members.locking import lock_members
from teamwright.members.plans import PlanLimitError, get_plan_limits

ACTIVE_COUNT = select(func.count()).where(
    Collaboration.owner_id == bindparam("owner_id"), Collaboration.status.in_(ACTIVE_STATUSES)
)


def check_publishable(collaboration: Collaboration, roles: Sequence[Role]) -> None:
    requirements = {
        "roles": (roles, "Add at least one role"),
        "type": (collaboration.type, "Choose a type."),
        "need": (collaboration.need, "Describe what you need."),
        "model": (collaboration.model, "Choose what people get."),
        "startDate": (collaboration.start_date, "Choose a start date."),
        "targetEndDate": (collaboration.target_end_date, "Choose a target end date."),
    }
    errors = {field: message for field, (value, message) in requirements.items() if not value}
    if errors:
        raise InvalidInputError(errors)


async def count_active_collaborations(db: Transaction, owner_id: UUID) -> int:
    result = await db.execute(ACTIVE_COUNT, {"owner_id": owner_id})
    return result.scalar_one()


async def check_plan_limit(db: Transaction, owner_id: UUID) -> None:
    """Raise if the owner's active collaborations, with the one being published, exceed the plan.

    The owner's row lock makes concurrent publishes count one after another.
    """
    owner = (await lock_members(db, [owner_id]))[owner_id]
    limit = get_plan_limits(owner).active_collaborations
    if limit is not None and await count_active_collaborations(db, owner_id) > limit:
        raise PlanLimitError(owner, f"{limit} active collaborations")
