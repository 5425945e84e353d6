from collections.abc import Mapping

from sqlalchemy.dialects.postgresql import insert

from teamwright.context import Transaction
from teamwright.members.models import Member, PrivacyField, PrivacySetting, Visibility


async def update_privacy(
    db: Transaction, member: Member, changes: Mapping[PrivacyField, Visibility]
) -> None:
    # Concurrent requests write in field order, so they cannot deadlock.
    for field, visibility in sorted(changes.items()):
        await db.execute(
            insert(PrivacySetting)
            .values(member_id=member.id, field=field, visibility=visibility)
            .on_conflict_do_update(
                index_elements=[PrivacySetting.member_id, PrivacySetting.field],
                set_={"visibility": visibility},
            )
        )
