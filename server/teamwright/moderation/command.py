"""Usage: `python -m teamwright.moderation.command ACTION EMAIL`. It reads only DATABASE_URL."""

import argparse
import asyncio
import sys

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from teamwright.auth.schemas import normalize_email
from teamwright.config import DatabaseSettings
from teamwright.database import create_engine
from teamwright.members.models import Member
from teamwright.moderation.suspension import lift_suspension

RESULT_MESSAGES = {
    "appoint": "{email} is a moderator.",
    "remove": "{email} is not a moderator.",
    "unsuspend": "{email} can sign in.",
}


class UnknownMemberError(Exception):
    pass


async def apply_action(db: AsyncSession, action: str, email: str) -> None:
    member = await db.scalar(
        select(Member).where(Member.email == email).with_for_update(key_share=True)
    )
    if member is None:
        raise UnknownMemberError(f"No member has the email address {email}.")
    if action == "unsuspend":
        await lift_suspension(db, member)
    else:
        member.is_moderator = action == "appoint"


async def run_action(settings: DatabaseSettings, action: str, email: str) -> None:
    engine = create_engine(settings)
    try:
        async with AsyncSession(engine) as db, db.begin():
            await apply_action(db, action, email)
    finally:
        await engine.dispose()


def parse_email(value: str) -> str:
    try:
        return normalize_email(value.strip())
    except ValueError as error:
        raise argparse.ArgumentTypeError(f"{value!r} is not an email address") from error


def main() -> None:
    parser = argparse.ArgumentParser(
        description="Appoint or remove a moderator, or lift a member's suspension."
    )
    parser.add_argument("action", choices=RESULT_MESSAGES)
    parser.add_argument("email", type=parse_email, help="the member's email address")
    arguments = parser.parse_args()
    try:
        asyncio.run(run_action(DatabaseSettings(), arguments.action, arguments.email))
    except UnknownMemberError as error:
        sys.exit(str(error))
    print(RESULT_MESSAGES[arguments.action].format(email=arguments.email))


if __name__ == "__main__":
    main()
