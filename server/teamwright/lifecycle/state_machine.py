"""The statuses that each action leads from and to, and the reason for each refusal."""

from dataclasses import dataclass

from teamwright.collaborations.access import require_active_status
from teamwright.collaborations.models import Collaboration
from teamwright.collaborations.models import CollaborationStatus as Status
from teamwright.errors import ConflictError


@dataclass(frozen=True)
class Transition:
    target: Status
    # Completed and cancelled are final. Any other status without a refusal allows the transition.
    refusals: dict[Status, str]


PUBLISH = Transition(
    Status.OPEN,
    {
        Status.OPEN: "This collaboration is already published.",
        Status.IN_PROGRESS: "This collaboration is already published.",
    },
)
START = Transition(
    Status.IN_PROGRESS,
    {
        Status.DRAFT: "Publish this collaboration first.",
        Status.IN_PROGRESS: "This collaboration has already started.",
    },
)
COMPLETE = Transition(
    Status.COMPLETED,
    {
        Status.DRAFT: "Publish this collaboration first.",
        Status.OPEN: "Start this collaboration before you mark it completed.",
    },
)
CANCEL = Transition(
    Status.CANCELLED, {Status.DRAFT: "A draft can't be cancelled. Delete it instead."}
)


def apply_transition(collaboration: Collaboration, transition: Transition) -> None:
    """Set the status of `collaboration`, whose row lock the caller holds, or raise."""
    status = collaboration.status
    if status is not Status.DRAFT:
        require_active_status(collaboration)
    if status in transition.refusals:
        raise ConflictError("invalid_transition", transition.refusals[status])
    collaboration.status = transition.target
