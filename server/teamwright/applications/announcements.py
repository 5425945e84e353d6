"""The Activity item and the mail for an application, a decision and an invitation."""

from teamwright.collaborations.models import Collaboration, Role
from teamwright.collaborations.sharing import get_share_url
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.notifications.delivery import mail_member, notify_members
from teamwright.notifications.models import NotificationKind


def quote_text(text: str) -> str:
    """Prefix each line, so that a member's text cannot pass for Teamwright's own."""
    return "\n".join(f"> {line}" for line in text.splitlines())


def format_link(db: Transaction, label: str, collaboration: Collaboration) -> str:
    return f"{label}: {get_share_url(db.context.settings, collaboration.id)}"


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
        format_link(db, "Accept or decline in Teamwright", collaboration),
    ]
    mail_member(db, owner, subject, paragraphs)


async def announce_acceptance(
    db: Transaction, collaboration: Collaboration, role: Role, *, owner: Member, applicant: Member
) -> None:
    kind = NotificationKind.APPLICATION_ACCEPTED
    await notify_about_role(db, applicant, kind, collaboration, role, owner)
    paragraphs = [
        f"{owner.display_name} accepted you as {role.name} on “{collaboration.title}”.",
        format_link(db, "Meet the team in Teamwright", collaboration),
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
        "You can find other roles for your skills in Teamwright, under Discover.",
    ]
    mail_member(db, applicant, f"Your application to {collaboration.title}", paragraphs)


async def announce_invitation(
    db: Transaction, collaboration: Collaboration, role: Role, *, owner: Member, invitee: Member
) -> None:
    await notify_about_role(db, invitee, NotificationKind.INVITED, collaboration, role, owner)
    subject = f"{owner.display_name} invited you to apply as {role.name}"
    paragraphs = [
        f"{subject} on “{collaboration.title}”.",
        format_link(db, "See the role and apply in Teamwright", collaboration),
    ]
    mail_member(db, invitee, subject, paragraphs)
