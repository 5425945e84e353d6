"""The Activity item and the mail for an application, a decision and an invitation."""

from teamwright.collaborations.models import Collaboration, Role
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.notifications.delivery import mail_member, notify_members
from teamwright.notifications.models import NotificationKind

APP_URL_PREFIX = "teamwright://"


def quote_text(text: str) -> str:
    """Prefix each line, so that a member's text cannot pass for Teamwright's own."""
    return "\n".join(f"> {line}" for line in text.splitlines())


def get_app_url(collaboration: Collaboration) -> str:
    return f"{APP_URL_PREFIX}collaborations/{collaboration.id}"


async def notify_about_role(
    db: Transaction,
    recipient: Member,
    kind: NotificationKind,
    collaboration: Collaboration,
    role: Role,
    actor: Member | None,
) -> None:
    await notify_members(
        db, [recipient.id], kind, collaboration, actor=actor, detail=role.name, role_id=role.id
    )


async def announce_application(
    db: Transaction,
    collaboration: Collaboration,
    role: Role,
    *,
    owner: Member,
    applicant: Member,
    pitch: str,
) -> None:
    kind = NotificationKind.APPLICATION_RECEIVED
    await notify_about_role(db, owner, kind, collaboration, role, applicant)
    subject = f"{applicant.display_name} applied as {role.name}"
    paragraphs = [
        f"{subject} on “{collaboration.title}”.",
        quote_text(pitch),
        f"Accept or decline in Teamwright: {get_app_url(collaboration)}/applicants",
    ]
    mail_member(db, owner, subject, paragraphs)


async def announce_acceptance(
    db: Transaction, collaboration: Collaboration, role: Role, *, owner: Member, applicant: Member
) -> None:
    kind = NotificationKind.APPLICATION_ACCEPTED
    await notify_about_role(db, applicant, kind, collaboration, role, owner)
    paragraphs = [
        f"{owner.display_name} accepted you as {role.name} on “{collaboration.title}”.",
        f"Meet the team in the workspace: {get_app_url(collaboration)}/workspace",
    ]
    mail_member(db, applicant, f"You’re in: {collaboration.title}", paragraphs)


async def announce_decline(
    db: Transaction,
    collaboration: Collaboration,
    role: Role,
    *,
    owner: Member | None,
    applicant: Member,
    note: str | None,
) -> None:
    """`owner` is None when the role was deleted or the collaboration ended."""
    kind = NotificationKind.APPLICATION_DECLINED
    await notify_about_role(db, applicant, kind, collaboration, role, owner)
    application_name = f"your application as {role.name} on “{collaboration.title}”"
    paragraphs = [
        f"{owner.display_name} declined {application_name}."
        if owner
        else f"The role is no longer open, so {application_name} was closed.",
        *([quote_text(note)] if note else []),
        f"Other roles need your skills. Find them in Discover: {APP_URL_PREFIX}discover",
    ]
    mail_member(db, applicant, f"Your application to {collaboration.title}", paragraphs)


async def announce_invitation(
    db: Transaction, collaboration: Collaboration, role: Role, *, owner: Member, invitee: Member
) -> None:
    await notify_about_role(db, invitee, NotificationKind.INVITED, collaboration, role, owner)
    subject = f"{owner.display_name} invited you to apply as {role.name}"
    paragraphs = [
        f"{subject} on “{collaboration.title}”.",
        f"See the role and apply in Teamwright: {get_app_url(collaboration)}",
    ]
    mail_member(db, invitee, subject, paragraphs)
