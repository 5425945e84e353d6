"""The statuses that each action leads from and to, and the reason for each refusal."""

from dataclasses import dataclass

from teamwright.collaborations.models import Collaboration
from teamwright.collaborations.models import CollaborationStatus as Status
from teamwright.errors import ConflictError

FINAL_STATUS_REFUSALS = {
    Status.COMPLETED: "This collaboration is completed, so it can't be changed.",
    Status.CANCELLED: "This collaboration is cancelled, so it can't be changed.",
}


@dataclass(frozen=True)
class Transition:
    target: Status
    # A status without a refusal here or in `FINAL_STATUS_REFUSALS` allows the transition.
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
    if status in FINAL_STATUS_REFUSALS:
        raise ConflictError("collaboration_ended", FINAL_STATUS_REFUSALS[status])
    if status in transition.refusals:
        raise ConflictError("invalid_transition", transition.refusals[status])
    collaboration.status = transition.target
