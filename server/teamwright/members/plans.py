from datetime import datetime

from teamwright.database import get_current_time
from teamwright.errors import ForbiddenError
from teamwright.members.models import Member, Plan
from teamwright.schemas import Schema


class PlanLimits(Schema):
    """Null means unlimited."""

    active_collaborations: int | None
    pending_applications: int | None


PLAN_LIMITS = {
    Plan.FREE: PlanLimits(active_collaborations=2, pending_applications=5),
    Plan.CREATORS: PlanLimits(active_collaborations=10, pending_applications=20),
    Plan.PRO: PlanLimits(active_collaborations=None, pending_applications=None),
}


class PlanLimitError(ForbiddenError):
    def __init__(self, member: Member, allowance: str) -> None:
        """`allowance` completes "Free covers ...", for example "2 active collaborations"."""
        plan_name = get_effective_plan(member).title()
        super().__init__("plan_limit_reached", f"{plan_name} covers {allowance}.")


def get_effective_plan(member: Member) -> Plan:
    """Return `member.plan`, or Free once it has expired."""
    is_current = member.plan_expires_at and member.plan_expires_at > get_current_time()
    return member.plan if is_current else Plan.FREE


def get_effective_expiry(member: Member) -> datetime | None:
    return None if get_effective_plan(member) is Plan.FREE else member.plan_expires_at


def get_plan_limits(member: Member) -> PlanLimits:
    return PLAN_LIMITS[get_effective_plan(member)]
